import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { getErrorMessage } from './errorMessages';
import { Notice } from './Notice';

export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? (
    <Notice tone="danger" icon={CircleAlert} message={getErrorMessage(error)} />
  ) : null;
}
