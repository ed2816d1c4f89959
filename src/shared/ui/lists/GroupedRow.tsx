import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../primitives/Card';

/** One row of a card. Consecutive rows look like a `RowGroup`, and a list can virtualise them. */
export function GroupedRow({
  index,
  rowCount,
  children,
}: PropsWithChildren<{ index: number; rowCount: number }>): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-border bg-card',
        index === 0 && 'rounded-t-2xl border-t',
        index === rowCount - 1 && 'mb-3 rounded-b-2xl border-b',
      )}
    >
      {index > 0 && <Divider className="mx-4" />}
      {children}
    </View>
  );
}
