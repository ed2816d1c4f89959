import { canReviewUpdate, isProjectClosed } from '@kosmark/domain';
import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser, useIsOnline } from '../../../shared/hooks';
import { Button, ErrorNotice, Text } from '../../../shared/ui';
import type { UpdateProps } from '../../updates';
import type { QueueNavigation } from '../hooks/useQueueNavigation';
import type { ReviewDecisionViewModel } from '../hooks/useReviewDecision';
import { ReturnSheet } from './ReturnSheet';

/** Shows Return and Approve or, when the user cannot decide `update`, Next update or Done. */
export function DecisionFooter({
  project,
  update,
  queue,
  decision,
}: UpdateProps & { queue: QueueNavigation; decision: ReviewDecisionViewModel }): ReactElement {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { approveMutation, returnMutation } = decision;

  if (update.state !== 'submitted' || !canReviewUpdate(user, update)) {
    return (
      <Button label={queue.hasNextUpdate ? 'Next update' : 'Done'} onPress={queue.openNextUpdate} />
    );
  }
  return (
    <>
      {isOnline ? (
        <ErrorNotice error={approveMutation.error} />
      ) : (
        <Text size="label" color="secondary" className="text-center">
          Connect to approve or return this update.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="outline"
          label="Return"
          icon={Undo}
          className="grow"
          isDisabled={!isOnline || approveMutation.isPending}
          onPress={() => decision.setIsReturnSheetOpen(true)}
        />
        {!isProjectClosed(project) && (
          <Button
            label="Approve"
            icon={Check}
            className="grow"
            isBusy={approveMutation.isPending}
            isDisabled={!isOnline || returnMutation.isPending}
            onPress={decision.submitApproval}
          />
        )}
      </View>
      {decision.isReturnSheetOpen && (
        <ReturnSheet authorName={update.authorName} decision={decision} />
      )}
    </>
  );
}
