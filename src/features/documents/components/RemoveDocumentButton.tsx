import type { Attachment } from '@kosmark/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../../shared/hooks';
import { IconButton, useConfirmation, useErrorToast, useToast } from '../../../shared/ui';
import { removeDocument } from '../infrastructure/documentsApi';

export function RemoveDocumentButton({
  projectId,
  document,
}: {
  projectId: string;
  document: Attachment;
}): ReactElement {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const removal = useApiMutation({
    sendRequest: api => removeDocument(api, document.remoteKey),
    change: { entity: 'attachment', id: document.id, projectId },
    onSuccess: () => showToast('Document removed'),
    onError: showErrorToast,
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
