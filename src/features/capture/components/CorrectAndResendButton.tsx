import type { ProgressUpdate } from '@kosmark/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useService } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { Button, Notice } from '../../../shared/ui';
import { Outbox } from '../../outbox';

interface CorrectAndResendButtonProps {
  update: ProgressUpdate;
  variant?: 'primary' | 'outline';
}

/** Render it only when `useCanCorrectUpdate` is true. It never starts a second correction. */
export function CorrectAndResendButton({
  update,
  variant,
}: CorrectAndResendButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const correction = useStore(useService(Outbox).store, ({ records }) =>
    records.find(({ replacesUpdateId }) => replacesUpdateId === update.id),
  );
  if (correction && correction.state !== 'draft') {
    return <Notice tone="info" icon={CloudUpload} message="Your correction is in the Outbox." />;
  }
  return (
    <Button
      variant={variant}
      label={correction ? 'Continue correction' : 'Correct and resend'}
      icon={Pencil}
      onPress={() =>
        navigation.navigate('UpdateForm', {
          projectId: update.projectId,
          draftId: correction?.id,
          returnedUpdate: update,
        })
      }
    />
  );
}
