import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useIsOnline, type AsyncAction } from '../../../shared/hooks';
import { Button, Notice, type Action } from '../../../shared/ui';
import { getFileErrorMessage } from '../application/importMessages';

interface UploadFooterProps extends Action {
  request: Pick<AsyncAction<never>, 'isPending' | 'error'>;
  busyLabel: string;
}

/** The footer of a step that sends the file to the server. */
export function UploadFooter({ request, busyLabel, ...action }: UploadFooterProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Notice tone="warning" icon={CloudOff} message="You are offline. Connect to continue." />
      )}
      {isOnline && request.error !== null && (
        <Notice tone="danger" icon={CircleAlert} message={getFileErrorMessage(request.error)} />
      )}
      <Button
        {...action}
        label={request.isPending ? busyLabel : action.label}
        isBusy={request.isPending}
        isDisabled={!isOnline}
      />
    </>
  );
}
