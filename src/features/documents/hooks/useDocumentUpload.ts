import { useState } from 'react';
import { v4 as createId } from 'uuid';
import type { PickedDocument } from '../../../shared/application/ports';
import { useApiMutation, useService, type AsyncAction } from '../../../shared/hooks';
import { DEVICE_ADAPTERS } from '../../../shared/infrastructure';
import { useToast } from '../../../shared/ui';
import { uploadDocument } from '../infrastructure/documentsApi';

interface DocumentUpload extends AsyncAction<void> {
  sentPct: number;
}

export function useDocumentUpload(
  projectId: string,
  { path, fileName, sizeBytes }: PickedDocument,
  onUploaded: () => void,
): DocumentUpload {
  const { fileSystem } = useService(DEVICE_ADAPTERS);
  const showToast = useToast();
  const [id] = useState(() => createId());
  const [sentBytes, setSentBytes] = useState(0);

  const mutation = useApiMutation({
    sendRequest: async api => {
      const sha256 = await fileSystem.computeSha256(path);
      return uploadDocument(api, { id, projectId, fileName, sha256, path }, setSentBytes);
    },
    change: { entity: 'attachment', id, projectId },
    onSuccess: () => {
      showToast('Document added');
      onUploaded();
    },
  });

  return { ...mutation, sentPct: (100 * sentBytes) / sizeBytes };
}
