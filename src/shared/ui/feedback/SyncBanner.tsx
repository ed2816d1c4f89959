import { formatDateTime, formatTime, getCalendarDate, type CalendarDate } from '@kosmark/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline, useSync, useToday } from '../../hooks';
import { Notice } from './Notice';

export function formatLastSync(lastSyncTime: number | null, today: CalendarDate): string {
  if (lastSyncTime === null) {
    return 'Not synced yet';
  }
  const isToday = getCalendarDate(lastSyncTime) === today;
  return `Last synced ${isToday ? formatTime(lastSyncTime) : formatDateTime(lastSyncTime)}`;
}

/** Returns null while synchronisation works. */
export function describeSyncFailure(isOnline: boolean, hasFailed: boolean): string | null {
  if (!isOnline) {
    return 'Offline';
  }
  return hasFailed ? 'Server not reachable' : null;
}

/** Appears while the screen shows stored data, because the phone is offline or the server is down. */
export function SyncBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const { hasFailed, lastSyncTime } = useSync();
  const today = useToday();
  const failureText = describeSyncFailure(isOnline, hasFailed);
  if (!failureText) {
    return null;
  }
  return (
    <View className="px-4 pb-3">
      <Notice
        tone="warning"
        icon={CloudOff}
        message={`${failureText} · ${formatLastSync(lastSyncTime, today)}`}
      />
    </View>
  );
}
