import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Text } from './Text';

export function Overline({ text }: { text: string }): ReactElement {
  return (
    <Text
      role="heading"
      size="caption"
      weight="semibold"
      color="secondary"
      className="shrink uppercase tracking-[0.4px]"
    >
      {text}
    </Text>
  );
}

export function SectionHeader({ title, action }: { title: string; action?: Action }): ReactElement {
  return (
    <View
      className={
        action ? '-mb-3 -mt-1 flex-row flex-wrap items-center justify-between gap-x-3' : 'pt-2'
      }
    >
      <Overline text={title} />
      {action && <Button variant="link" {...action} />}
    </View>
  );
}
