import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { HeaderCaption, StackScreen, Text } from '../../../shared/ui';

const STEP_NUMBERS = [1, 2, 3, 4] as const;

interface StepScreenProps {
  /** Absent before a file is chosen and after the import. */
  stepNumber?: (typeof STEP_NUMBERS)[number];
  footer: ReactElement;
}

export function StepScreen({
  stepNumber,
  footer,
  children,
}: PropsWithChildren<StepScreenProps>): ReactElement {
  const counter = stepNumber && <HeaderCaption text={`${stepNumber} of ${STEP_NUMBERS.length}`} />;
  return (
    <StackScreen title="Import projects" headerRight={counter} footer={footer}>
      {stepNumber && (
        <View aria-hidden className="flex-row gap-1.5 px-4 pb-3">
          {STEP_NUMBERS.map(number => (
            <View
              key={number}
              className={clsx(
                'h-1 flex-1 rounded-full',
                number <= stepNumber ? 'bg-physical' : 'bg-border',
              )}
            />
          ))}
        </View>
      )}
      {children}
    </StackScreen>
  );
}

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-1">
      <Text role="heading" size="heading" weight="bold">
        {title}
      </Text>
      <Text size="detail" color="secondary">
        {message}
      </Text>
    </View>
  );
}
