import { MAX_REMARKS_LENGTH } from '@kosmark/domain';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Sheet, SubmitFooter, TextField } from '../../../shared/ui';
import type { ReviewDecisionViewModel } from '../hooks/useReviewDecision';

export function ReturnSheet({
  authorName,
  decision,
}: {
  authorName: string;
  decision: ReviewDecisionViewModel;
}): ReactElement {
  return (
    <Sheet
      title={`Return to ${authorName}`}
      onClose={() => decision.setIsReturnSheetOpen(false)}
      footer={
        <SubmitFooter
          label="Return update"
          icon={Undo}
          mutation={decision.returnMutation}
          onPress={decision.submitReturn}
        />
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4">
        <TextField
          multiline
          autoFocus
          form={decision.returnForm}
          name="returnReason"
          label="Reason"
          hint="Say what to correct before it is sent again."
          characterLimit={MAX_REMARKS_LENGTH}
        />
      </ScrollView>
    </Sheet>
  );
}
