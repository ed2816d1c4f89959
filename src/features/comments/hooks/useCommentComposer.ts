import {
  canContributeToProject,
  createCommentSchema,
  hasErrorCode,
  type ProgressUpdate,
  type Project,
} from '@kosmark/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { v4 as createId } from 'uuid';
import { useApiMutation, useIsOnline } from '../../../shared/hooks';
import { useDiscardConfirmation, useZodForm } from '../../../shared/ui';
import { useWriteRefusal } from '../../projects';
import { createComment } from '../infrastructure/commentsApi';

const commentFormSchema = createCommentSchema.pick({ text: true });

interface CommentComposerViewModel {
  text: string;
  setText: (text: string) => void;
  hasText: boolean;
  canSend: boolean;
  isSending: boolean;
  validationMessage: string | undefined;
  refusalMessage: string | null;
  requestError: unknown;
  sendComment: () => Promise<void>;
}

export function useCommentComposer(
  project: Project,
  update: ProgressUpdate,
  onSent?: () => void,
): CommentComposerViewModel {
  const isOnline = useIsOnline();
  const refusalMessage = useWriteRefusal(project, canContributeToProject);
  const [commentId, setCommentId] = useState(() => createId());
  const form = useZodForm(commentFormSchema, { text: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const hasText = field.value.trim() !== '';
  useDiscardConfirmation(hasText);

  const mutation = useApiMutation({
    sendRequest: (api, { text }: { text: string }) =>
      createComment(api, { id: commentId, updateId: update.id, text }),
    change: { entity: 'comment', id: commentId, projectId: update.projectId },
    onSuccess: () => {
      setCommentId(createId());
      form.reset();
      onSent?.();
    },
    onError: error => {
      // An earlier attempt was stored although its response was lost, so the edited text needs a new id.
      if (hasErrorCode(error, 'id_conflict')) {
        setCommentId(createId());
      }
    },
  });

  return {
    text: field.value,
    setText: field.onChange,
    hasText,
    canSend: hasText && isOnline && refusalMessage === null,
    isSending: mutation.isPending,
    validationMessage: hasText ? fieldState.error?.message : undefined,
    refusalMessage,
    requestError: mutation.error,
    sendComment: () => form.handleSubmit(mutation.runAction)(),
  };
}
