import type { ReactElement } from 'react';
import { Card, Skeleton } from '../../../shared/ui';

export function PageSkeleton(): ReactElement {
  return (
    <Card className="gap-3">
      <Skeleton className="my-4 h-6 w-1/2 self-center" />
      <Skeleton className="h-3 w-full" />
      <Skeleton className="h-3 w-full" />
      <Skeleton className="h-3 w-2/3" />
      <Skeleton className="my-3 h-48 w-full" />
      <Skeleton className="mb-8 h-3 w-1/3 self-end" />
    </Card>
  );
}
