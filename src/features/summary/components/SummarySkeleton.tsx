import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Skeleton } from '../../../shared/ui';

function TileSkeleton(): ReactElement {
  return (
    <Card className="flex-1 flex-row items-center gap-2.5">
      <Skeleton className="h-10 w-10" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-8" />
        <Skeleton className="h-3 w-full" />
      </View>
    </Card>
  );
}

function TileRowSkeleton(): ReactElement {
  return (
    <View className="flex-row gap-3">
      <TileSkeleton />
      <TileSkeleton />
    </View>
  );
}

export function SummarySkeleton(): ReactElement {
  return (
    <View className="gap-3">
      <Card className="gap-4">
        <View className="flex-row justify-between">
          <Skeleton className="h-4 w-36" />
          <Skeleton className="h-4 w-14" />
        </View>
        <Skeleton className="h-8 w-44" />
        <Skeleton className="h-2.5 w-full" />
        <Skeleton className="mt-6 h-2.5 w-full" />
        <View className="flex-row gap-6">
          <Skeleton className="h-9 flex-1" />
          <Skeleton className="h-9 flex-1" />
          <Skeleton className="h-9 flex-1" />
        </View>
      </Card>
      <Skeleton className="mt-3 h-3 w-32" />
      <TileRowSkeleton />
      <TileRowSkeleton />
    </View>
  );
}
