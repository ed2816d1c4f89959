import type { Attachment } from '@kosmark/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../../shared/hooks';
import { IconButton, useConfirmation, useErrorToast, useToast } from '../../../shared/ui';

export function RemoveDocumentButton({
  projectId,
  document,
}: {
  projectId: string;
  document: Attachment;
}): ReactElement {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showError = useErrorToast();
  const removal = useApiMutation({
    sendRequest: api => api.sendCommand('DELETE', `/attachments/${document.remoteKey}`),
    change: { entity: 'attachment', id: document.id, projectId },
    onSuccess: () => showToast('Document removed'),
    onError: showError,
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${document.fileName}?`,
      message: 'Nobody will be able to open it from this project any more.',
      confirmLabel: 'Remove document',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removal.runAction();
    }
  }

  return (
    <IconButton
      icon={Trash}
      color="secondary"
      label={`Remove ${document.fileName}`}
      isBusy={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}
