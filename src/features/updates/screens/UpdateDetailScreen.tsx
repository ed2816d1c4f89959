import { canReviewUpdate, type ProgressUpdate } from '@kosmark/domain';
import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../../shared/hooks';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation';
import { Notice, ScrollBody, StackScreen, SyncBanner } from '../../../shared/ui';
import { CorrectAndResendButton } from '../../capture';
import { CommentComposer, CommentThread } from '../../comments';
import { useCanContribute } from '../../projects';
import { listPhotos } from '../application/photos';
import { PhotoGrid } from '../components/PhotoGrid';
import { UPDATE_STATE_STYLES } from '../components/UpdateChips';
import { UpdateGuard, type UpdateProps } from '../components/UpdateGuard';
import { UpdateHeader } from '../components/UpdateHeader';
import { UpdateSections } from '../components/UpdateSections';

const TITLE = 'Progress update';
const MAX_COLUMN_COUNT = 3;

function PendingNotice({ update }: { update: ProgressUpdate }): ReactElement {
  const navigation = useAppNavigation();
  const { projectId, id: updateId } = update;
  const reviewAction = {
    label: 'Review this update',
    onPress: () =>
      navigation.navigate('ReviewUpdate', { projectId, updateId, queueFilter: { projectId } }),
  };
  return (
    <Notice
      {...UPDATE_STATE_STYLES.submitted}
      message="Submitted, and waiting for the office to review it."
      action={canReviewUpdate(useCurrentUser(), update) ? reviewAction : undefined}
    />
  );
}

function UpdateDetail({
  project,
  update,
  shouldShowComments = false,
}: UpdateProps & { shouldShowComments?: boolean }): ReactElement {
  const canComment = useCanContribute(project);
  // A composer that has been shown stays, so that closing the project does not discard its text.
  const [hasOpenedWithComposer] = useState(canComment);
  const [shouldScrollToEnd, setShouldScrollToEnd] = useState(shouldShowComments);
  return (
    <StackScreen
      title={TITLE}
      footer={
        (canComment || hasOpenedWithComposer) && (
          <CommentComposer
            project={project}
            update={update}
            onFocus={() => setShouldScrollToEnd(true)}
          />
        )
      }
    >
      <SyncBanner />
      <ScrollBody shouldScrollToEnd={shouldScrollToEnd}>
        <UpdateHeader project={project} update={update}>
          {update.state === 'submitted' && <PendingNotice update={update} />}
          <CorrectAndResendButton update={update} />
        </UpdateHeader>
        <PhotoGrid
          update={update}
          columnCount={Math.min(listPhotos(update).length, MAX_COLUMN_COUNT)}
        />
        <UpdateSections project={project} update={update} />
        <CommentThread update={update} />
      </ScrollBody>
    </StackScreen>
  );
}

export function UpdateDetailScreen({ route }: ScreenProps<'UpdateDetail'>): ReactElement {
  const { projectId, updateId, shouldShowComments } = route.params;
  return (
    <UpdateGuard projectId={projectId} updateId={updateId} title={TITLE}>
      {props => <UpdateDetail {...props} shouldShowComments={shouldShowComments} />}
    </UpdateGuard>
  );
}
