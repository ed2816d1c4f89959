import type { ReactElement } from 'react';
import { Text } from '../primitives/Text';

/** A count or a status for the `headerRight` of a `StackScreen`. */
export function HeaderCaption({ text }: { text: string }): ReactElement {
  return (
    <Text size="caption" color="secondary" maxFontSizeMultiplier={1.5} className="pr-3">
      {text}
    </Text>
  );
}
