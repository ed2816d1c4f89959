import type { SharedFile } from '../../application/ports';
import { useAsyncAction, useService, type AsyncAction } from '../../hooks';
import { DEVICE_ADAPTERS } from '../../infrastructure';
import { useToast } from './Toast';

/** Opens the share sheet, and tells the user if that fails. */
export function useShareFile(): AsyncAction<SharedFile> {
  const { sharing } = useService(DEVICE_ADAPTERS);
  const showToast = useToast();
  return useAsyncAction(
    (file: SharedFile) => sharing.shareFile(file),
    () => showToast('The file could not be shared. Try again.', 'error'),
  );
}
