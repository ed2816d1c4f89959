import type { ProjectStatus } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STATUS_COLORS } from '../../../shared/ui';

/** The legend colour of a map pin or a chart segment. Render the status label beside it. */
export function StatusDot({ status }: { status: ProjectStatus }): ReactElement {
  return (
    <View className="h-2 w-2 rounded-full" style={{ backgroundColor: STATUS_COLORS[status] }} />
  );
}
