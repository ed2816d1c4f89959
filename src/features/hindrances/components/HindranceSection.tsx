import type { Project } from '@kosmark/domain';
import Construction from 'lucide-react-native/icons/construction';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { formatCount, IconTile, ListRow, RowGroup, SectionHeader } from '../../../shared/ui';
import { useHindranceRegister } from '../hooks/useHindranceRegister';
import { HindranceCard } from './HindranceCard';

/** The open hindrances of a project, and the link to its register. */
export function HindranceSection({ project }: { project: Project }): ReactElement {
  const navigation = useAppNavigation();
  const { list, openHindrances, daysLost } = useHindranceRegister(project);
  const summary =
    list.items.length > 0
      ? `${openHindrances.length} open · ${formatCount(daysLost, 'day')} lost`
      : 'Nothing recorded';
  return (
    <View className="gap-3">
      <SectionHeader title="Hindrances" />
      {openHindrances.map(hindrance => (
        <HindranceCard key={hindrance.id} hindrance={hindrance} canEdit={false} />
      ))}
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Construction} tone="info" />}
          title="Hindrance register"
          subtitle={list.status === 'ready' ? summary : undefined}
          onPress={() => navigation.navigate('Hindrances', { projectId: project.id })}
        />
      </RowGroup>
    </View>
  );
}
