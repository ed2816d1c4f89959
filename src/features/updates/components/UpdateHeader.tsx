import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { Icon, ProjectCaption } from '../../../shared/ui';
import type { UpdateProps } from './UpdateGuard';
import { CorrectionNotice, DecisionNotice, EvidenceNotices } from './UpdateNotices';

/** What precedes an update's photos: its project, the decision, `children`, then the flags. */
export function UpdateHeader({
  project,
  update,
  children,
}: PropsWithChildren<UpdateProps>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <Pressable
        role="link"
        onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
        className="min-h-12 flex-row items-center gap-2 active:opacity-70"
      >
        <View className="flex-1">
          <ProjectCaption project={project} />
        </View>
        <Icon icon={ChevronRight} />
      </Pressable>
      <DecisionNotice update={update} />
      {children}
      <EvidenceNotices project={project} update={update} />
      {update.replacesUpdateId ? (
        <CorrectionNotice projectId={project.id} updateId={update.replacesUpdateId} />
      ) : null}
    </>
  );
}
