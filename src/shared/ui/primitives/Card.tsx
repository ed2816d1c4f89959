import { clsx } from 'clsx';
import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Pressable, View } from 'react-native';

const CARD_CLASSES = 'rounded-2xl border border-border bg-card';

interface CardProps {
  /** Makes the card one button. Screen readers cannot reach another button inside it. */
  onPress?: () => void;
  className?: string;
}

export function Card({ onPress, className, children }: PropsWithChildren<CardProps>): ReactElement {
  if (!onPress) {
    return <View className={clsx(CARD_CLASSES, 'p-4', className)}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(CARD_CLASSES, 'p-4 active:opacity-70', className)}
    >
      {children}
    </Pressable>
  );
}

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={clsx('h-px bg-border', className)} />;
}

/** A card of a few `ListRow`s, with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={clsx(CARD_CLASSES, 'overflow-hidden')}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider className="mx-4" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
