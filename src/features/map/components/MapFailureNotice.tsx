import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../../shared/ui';
import type { MapFailure, MapTiles } from '../hooks/useMapTiles';

const FAILURE_MESSAGES: Record<MapFailure, string> = {
  key_missing: 'Maps are not set up in this app. Contact your administrator.',
  offline: 'You are offline.',
  timeout: 'Check your connection and try again.',
};

export function MapFailureNotice({ tiles }: { tiles: MapTiles }): ReactElement | null {
  const canRetry = tiles.failure !== 'key_missing';
  return (
    tiles.failure && (
      <Notice
        tone="warning"
        icon={CloudAlert}
        title="The map could not load"
        message={FAILURE_MESSAGES[tiles.failure]}
        onRetry={canRetry ? tiles.retryLoading : undefined}
      />
    )
  );
}
