import { canReplaceUpdate, type ProgressUpdate } from '@kosmark/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useCurrentUser, useService } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { Button, Notice } from '../../../shared/ui';
import { Outbox } from '../../outbox';
import { useProject } from '../../projects';
import { useCanAddUpdate } from '../hooks/useCanAddUpdate';

/** Renders nothing unless the user may correct `update`, and never starts a second correction. */
export function CorrectAndResendButton({
  update,
}: {
  update: ProgressUpdate;
}): ReactElement | null {
  const user = useCurrentUser();
  const canAddUpdate = useCanAddUpdate(useProject(update.projectId));
  const navigation = useAppNavigation();
  const correction = useStore(useService(Outbox).store, ({ records }) =>
    records.find(({ replacesUpdateId }) => replacesUpdateId === update.id),
  );
  if (!canAddUpdate || !canReplaceUpdate(user, update)) {
    return null;
  }
  if (correction && correction.state !== 'draft') {
    return <Notice tone="info" icon={CloudUpload} message="Your correction is in the Outbox." />;
  }
  return (
    <Button
      variant="outline"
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
