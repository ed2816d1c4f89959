import { calculateLineLength, formatDistance, type Coordinates } from '@kosmark/domain';
import { formatCount } from '../../../shared/ui';

export function describeAlignment(points: Coordinates[]): string {
  return `${formatDistance(calculateLineLength(points))} · ${formatCount(points.length, 'point')}`;
}
