import { hasErrorCode, isLowerThanApproved, returnUpdateSchema } from '@kosmark/domain';
import { useState } from 'react';
import { useApiMutation, type ActionState } from '../../../shared/hooks';
import { useConfirmation, useToast, useZodForm, type ZodForm } from '../../../shared/ui';
import type { UpdateProps } from '../../updates';
import { approveUpdate, returnUpdate } from '../infrastructure/reviewsApi';

export interface ReviewDecisionViewModel {
  approveMutation: ActionState;
  submitApproval: () => Promise<void>;
  returnMutation: ActionState;
  /** Outlives the sheet, so closing it to look at a photo again keeps the reason. */
  returnForm: ZodForm<typeof returnUpdateSchema>;
  submitReturn: () => Promise<void>;
  isReturnSheetOpen: boolean;
  setIsReturnSheetOpen: (isOpen: boolean) => void;
}

export function useReviewDecision(
  { project, update }: UpdateProps,
  onDecided: () => void,
): ReviewDecisionViewModel {
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const returnForm = useZodForm(returnUpdateSchema, { returnReason: '' });
  const [isReturnSheetOpen, setIsReturnSheetOpen] = useState(false);
  const change = { entity: 'update', id: update.id, projectId: project.id } as const;

  function completeDecision(message: string): void {
    setIsReturnSheetOpen(false);
    showToast(message);
    onDecided();
  }

  function reportEarlierDecision(error: unknown): void {
    if (hasErrorCode(error, 'already_reviewed')) {
      showToast(`${error.details.reviewerName} reviewed this update first.`, 'error');
    }
  }

  const approveMutation = useApiMutation({
    sendRequest: (api, body: { overrideLowerPct: boolean }) => approveUpdate(api, update.id, body),
    change,
    onSuccess: () => completeDecision(`${project.code} approved at ${update.physicalPct}%`),
    onError: reportEarlierDecision,
  });
  const returnMutation = useApiMutation({
    sendRequest: (api, body: { returnReason: string }) => returnUpdate(api, update.id, body),
    change,
    onSuccess: () => completeDecision(`Returned to ${update.authorName}`),
    onError: reportEarlierDecision,
  });

  function confirmOverride(): Promise<boolean> {
    return requestConfirmation({
      title: `Lower ${project.code} to ${update.physicalPct}%?`,
      message: `Its approved progress is ${project.physicalPct}%. Your override is recorded in the audit log.`,
      confirmLabel: 'Override and approve',
      isDestructive: true,
    });
  }

  async function submitApproval(): Promise<void> {
    const isLower = isLowerThanApproved(update, project);
    if (!isLower || (await confirmOverride())) {
      await approveMutation.runAction({ overrideLowerPct: isLower });
    }
  }

  return {
    approveMutation,
    submitApproval,
    returnMutation,
    returnForm,
    submitReturn: () => returnForm.handleSubmit(returnMutation.runAction)(),
    isReturnSheetOpen,
    setIsReturnSheetOpen,
  };
}
