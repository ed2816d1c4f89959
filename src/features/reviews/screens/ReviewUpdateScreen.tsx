import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import { HeaderCaption, ScrollBody, StackScreen, SyncBanner } from '../../../shared/ui';
import { CommentComposer, CommentThread } from '../../comments';
import { useCanContribute } from '../../projects';
import { UpdateGuard, UpdateHeader, UpdateSections, type UpdateProps } from '../../updates';
import { ApprovalNotice } from '../components/ApprovalNotice';
import { DecisionFooter } from '../components/DecisionFooter';
import { PhotoComparison } from '../components/PhotoComparison';
import { useQueueNavigation } from '../hooks/useQueueNavigation';
import { useReviewDecision } from '../hooks/useReviewDecision';
import type { QueueFilter } from '../infrastructure/reviewsApi';

const TITLE = 'Review update';

function ReviewUpdate({
  project,
  update,
  queueFilter,
}: UpdateProps & { queueFilter: QueueFilter }): ReactElement {
  const queue = useQueueNavigation(update, queueFilter);
  const decision = useReviewDecision({ project, update }, queue.openNextUpdate);
  const canComment = useCanContribute(project);
  const [composerState, setComposerState] = useState<'unused' | 'open' | 'closed'>('unused');
  const addCommentAction = {
    label: 'Add comment',
    icon: MessageSquarePlus,
    onPress: () => setComposerState('open'),
  };
  return (
    <StackScreen
      title={TITLE}
      headerRight={queue.positionText !== null && <HeaderCaption text={queue.positionText} />}
      footer={
        composerState === 'open' ? (
          <CommentComposer
            project={project}
            update={update}
            onClose={() => setComposerState('closed')}
          />
        ) : (
          <DecisionFooter project={project} update={update} queue={queue} decision={decision} />
        )
      }
    >
      <SyncBanner />
      <ScrollBody shouldScrollToEnd={composerState !== 'unused'}>
        <UpdateHeader project={project} update={update}>
          {update.state === 'submitted' && <ApprovalNotice project={project} update={update} />}
        </UpdateHeader>
        <PhotoComparison update={update} />
        <UpdateSections project={project} update={update} />
        <CommentThread update={update} action={canComment ? addCommentAction : undefined} />
      </ScrollBody>
    </StackScreen>
  );
}

export function ReviewUpdateScreen({ route }: ScreenProps<'ReviewUpdate'>): ReactElement {
  const { projectId, updateId, queueFilter = {} } = route.params;
  return (
    <UpdateGuard projectId={projectId} updateId={updateId} title={TITLE}>
      {props => <ReviewUpdate {...props} queueFilter={queueFilter} />}
    </UpdateGuard>
  );
}
