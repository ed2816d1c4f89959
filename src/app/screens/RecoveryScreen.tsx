import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useService } from '../../shared/hooks';
import { DEVICE_ADAPTERS } from '../../shared/infrastructure';
import { Button, EmptyState } from '../../shared/ui';

interface RecoveryScreenProps {
  onRetry: () => unknown;
  /** Offered when the stored session may be unreadable for good. */
  onDiscardSession?: () => unknown;
}

export function RecoveryScreen({ onRetry, onDiscardSession }: RecoveryScreenProps): ReactElement {
  const { appLifecycle } = useService(DEVICE_ADAPTERS);

  // The failure can precede the first screen.
  useEffect(() => void appLifecycle.hideSplashScreen(), [appLifecycle]);

  return (
    <ScrollView className="bg-background" contentContainerClassName="grow justify-center p-4">
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        message="Your drafts and unsent updates are safe on this phone. If this keeps happening, contact your administrator."
        action={{ label: 'Reload Kosmark', icon: RotateCw, onPress: onRetry }}
      />
      {onDiscardSession && (
        <Button
          variant="link"
          label="Sign in again"
          className="-mt-8 self-center"
          onPress={onDiscardSession}
        />
      )}
    </ScrollView>
  );
}
