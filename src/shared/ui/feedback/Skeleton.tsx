import { clsx } from 'clsx';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../primitives/Card';

/** One placeholder block. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={clsx('rounded-lg bg-border opacity-60', className)} />;
}

function RowSkeleton(): ReactElement {
  return (
    <Card className="flex-row items-center gap-3">
      <Skeleton className="h-10 w-10" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-3/4" />
        <Skeleton className="h-3 w-1/2" />
      </View>
    </Card>
  );
}

interface SkeletonListProps {
  /** The placeholder of one item. Defaults to the shape of a `ListRow`. */
  item?: ReactElement;
  count?: number;
}

export function SkeletonList({
  item = <RowSkeleton />,
  count = 4,
}: SkeletonListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {range(count).map(index => (
        <View key={index}>{item}</View>
      ))}
    </View>
  );
}
