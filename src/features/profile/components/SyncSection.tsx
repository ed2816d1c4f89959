import { canWrite } from '@kosmark/domain';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import {
  useAsyncAction,
  useCurrentUser,
  useIsOnline,
  useSync,
  useToday,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import {
  Button,
  describeSyncFailure,
  formatCount,
  formatLastSync,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
} from '../../../shared/ui';
import { useOutboxItems } from '../../outbox';

export function SyncSection(): ReactElement {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const today = useToday();
  const isOnline = useIsOnline();
  const { hasFailed, lastSyncTime, runFullSync } = useSync();
  const manualSync = useAsyncAction(runFullSync);
  const outboxItemCount = useOutboxItems().length;
  const failureText = describeSyncFailure(isOnline, hasFailed);
  return (
    <>
      <SectionHeader title="Sync" />
      <RowGroup>
        <ListRow
          leading={
            failureText ? (
              <IconTile icon={CloudOff} tone="warning" />
            ) : (
              <IconTile icon={CloudCheck} tone="success" />
            )
          }
          title={failureText ?? 'Connected'}
          subtitle={formatLastSync(lastSyncTime, today)}
          trailing={
            isOnline && (
              <Button
                variant="link"
                label="Sync now"
                isBusy={manualSync.isPending}
                onPress={manualSync.runAction}
              />
            )
          }
        />
        {canWrite(user) && (
          <ListRow
            leading={
              <IconTile icon={CloudUpload} tone={outboxItemCount > 0 ? 'warning' : 'neutral'} />
            }
            title="Outbox"
            subtitle={
              outboxItemCount > 0
                ? formatCount(outboxItemCount, 'unsent update')
                : 'Nothing to send'
            }
            onPress={() => navigation.popTo('Tabs', { screen: 'Outbox' })}
          />
        )}
      </RowGroup>
    </>
  );
}
