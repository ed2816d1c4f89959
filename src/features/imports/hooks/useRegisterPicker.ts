import { ApiError, MAX_FILE_BYTES } from '@kosmark/domain';
import { useState } from 'react';
import { useAsyncAction, useService, type AsyncAction } from '../../../shared/hooks';
import { ApiClient, DEVICE_ADAPTERS } from '../../../shared/infrastructure';
import { loadRegister, type Register } from '../infrastructure/importsApi';

interface RegisterPicker extends AsyncAction<void> {
  register: Register | null;
  clearRegister: () => void;
}

export function useRegisterPicker(): RegisterPicker {
  const api = useService(ApiClient);
  const { documentPicker } = useService(DEVICE_ADAPTERS);
  const [register, setRegister] = useState<Register | null>(null);

  const action = useAsyncAction(async () => {
    const file = await documentPicker.pickDocument('spreadsheet');
    if (!file) {
      return;
    }
    if (file.sizeBytes > MAX_FILE_BYTES) {
      throw new ApiError('file_too_large', `sizeBytes ${file.sizeBytes} exceeds ${MAX_FILE_BYTES}`);
    }
    setRegister(await loadRegister(api, file));
  });

  return { ...action, register, clearRegister: () => setRegister(null) };
}
