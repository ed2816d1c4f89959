import { canAddUpdate, isProjectClosed, type Actor, type Project } from '@kosmark/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAsyncAction, useCurrentUser, useService } from '../../../shared/hooks';
import { DEVICE_ADAPTERS } from '../../../shared/infrastructure';
import { useAppNavigation } from '../../../shared/navigation';
import { useDiscardConfirmation, useToast } from '../../../shared/ui';
import { Outbox, type OutboxRecord } from '../../outbox';
import { useProject, useProjects } from '../../projects';
import { DraftEditor, type SaveStatus } from '../application/DraftEditor';
import { useDraftAttachments, type DraftAttachments } from './useDraftAttachments';
import { useDraftFields, type DraftForm } from './useDraftFields';

export type ProjectRefusal = 'closed' | 'unassigned';

interface UpdateFormViewModel {
  editor: DraftEditor;
  draft: OutboxRecord;
  project: Project | undefined;
  /** Why the server would refuse the update, as far as the phone knows. */
  refusal: ProjectRefusal | null;
  /** The app was killed while this draft had a picker open. */
  isRestored: boolean;
  saveStatus: SaveStatus;
  form: DraftForm;
  attachments: DraftAttachments;
  isPhotoMissing: boolean;
  hasFieldErrors: boolean;
  isSubmitting: boolean;
  submitForm: () => void;
}

function findRefusal(actor: Actor, project: Project | undefined): ProjectRefusal | null {
  if (!project || !canAddUpdate(actor, project)) {
    return 'unassigned';
  }
  return isProjectClosed(project) ? 'closed' : null;
}

/** Calls `getInitialDraft` once, with the current time. */
export function useUpdateForm(
  getInitialDraft: (currentTime: number) => OutboxRecord,
): UpdateFormViewModel {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const outbox = useService(Outbox);
  const { clock } = useService(DEVICE_ADAPTERS);
  const showToast = useToast();
  const [editor] = useState(() => new DraftEditor(outbox, clock, getInitialDraft(clock.getTime())));
  const { draft, saveStatus } = useStore(editor.store);
  const [isRestored] = useState(draft.isPickerOpen);
  const project = useProject(draft.projectId);
  const hasLoadedProjects = useProjects().status === 'ready';
  const form = useDraftFields(editor, project?.physicalPct ?? 0);
  const attachments = useDraftAttachments(editor);
  const { skipConfirmation } = useDiscardConfirmation(saveStatus === 'failed');
  const hasPhoto = attachments.photos.length > 0;
  const isPhotoMissing = form.formState.isSubmitted && !hasPhoto;

  useEffect(() => {
    if (isRestored) {
      void editor.editDraft({ isPickerOpen: false });
    }
  }, [editor, isRestored]);

  useEffect(
    () => () => {
      if (outbox.findRecord(draft.id, 'draft') && editor.store.getState().saveStatus === 'saved') {
        showToast('Draft kept in the Outbox');
      }
    },
    [draft.id, editor, outbox, showToast],
  );

  const submission = useAsyncAction(async (fields: { physicalPct: number; remarks: string }) => {
    await editor.queueUpdate(fields);
    showToast('Update saved to the Outbox');
    skipConfirmation();
    if (project) {
      navigation.popTo('ProjectDetail', { projectId: project.id, tab: 'progress' });
    } else {
      navigation.popTo('Tabs', { screen: 'Outbox' });
    }
  });

  return {
    editor,
    draft,
    project,
    refusal: hasLoadedProjects ? findRefusal(user, project) : null,
    isRestored,
    saveStatus,
    form,
    attachments,
    isPhotoMissing,
    hasFieldErrors: isPhotoMissing || Object.keys(form.formState.errors).length > 0,
    isSubmitting: submission.isPending,
    submitForm: () => void form.handleSubmit(fields => hasPhoto && submission.runAction(fields))(),
  };
}
