import type { Project } from '@kosmark/domain';
import Construction from 'lucide-react-native/icons/construction';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation';
import {
  Button,
  Card,
  DataList,
  EmptyState,
  formatCount,
  Overline,
  ProjectCaption,
  StackScreen,
  SyncBanner,
  Text,
} from '../../../shared/ui';
import { ProjectGuard } from '../../projects';
import { HindranceCard } from '../components/HindranceCard';
import { useHindranceRegister } from '../hooks/useHindranceRegister';

function HindranceRegister({ project }: { project: Project }): ReactElement {
  const navigation = useAppNavigation();
  const { list, daysLost, canEdit } = useHindranceRegister(project);
  return (
    <StackScreen
      title="Hindrance register"
      footer={
        canEdit && (
          <Button
            icon={Plus}
            label="Record hindrance"
            onPress={() => navigation.navigate('HindranceForm', { projectId: project.id })}
          />
        )
      }
    >
      <SyncBanner />
      <DataList
        list={list}
        subject="the hindrances"
        header={
          <View className="gap-3">
            <ProjectCaption project={project} />
            {list.items.length > 0 && (
              <Card className="gap-1">
                <Overline text="Time lost" />
                <Text size="hero" weight="bold">
                  {formatCount(daysLost, 'day')}
                </Text>
                <Text size="label" color="secondary">
                  A day under several hindrances counts once.
                </Text>
              </Card>
            )}
          </View>
        }
        renderItem={hindrance => <HindranceCard hindrance={hindrance} canEdit={canEdit} />}
        emptyState={
          <EmptyState
            icon={Construction}
            title="No hindrances recorded"
            message="Whatever holds up the work is recorded here, and supports a time extension later."
          />
        }
      />
    </StackScreen>
  );
}

export function HindrancesScreen({ route }: ScreenProps<'Hindrances'>): ReactElement {
  return (
    <ProjectGuard projectId={route.params.projectId}>
      {project => <HindranceRegister project={project} />}
    </ProjectGuard>
  );
}
