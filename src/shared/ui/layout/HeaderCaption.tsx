import type { PropsWithChildren, ReactElement } from 'react';
import { Text } from '../primitives/Text';

/** A count or a status for the `headerRight` of a `StackScreen`. */
export function HeaderCaption({ children }: PropsWithChildren): ReactElement {
  return (
    <Text size="label" color="secondary" maxFontSizeMultiplier={1.5} className="pr-3">
      {children}
    </Text>
  );
}
