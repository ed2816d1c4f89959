import { clsx } from 'clsx';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks';
import { Button, type Action } from '../primitives/Button';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TONES, type Tone } from '../theme/tones';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-3 py-10">
      <View
        className={clsx(
          'mb-2 h-16 w-16 items-center justify-center rounded-[20px]',
          TONES[tone].fillClass,
        )}
      >
        <Icon icon={icon} size={28} color={TONES[tone].color} />
      </View>
      <Text role="heading" size="title" weight="semibold" className="text-center">
        {title}
      </Text>
      <Text size="detail" color="secondary" className="max-w-[300px] text-center">
        {message}
      </Text>
      {action && <Button variant="outline" className="mt-3 min-w-40" {...action} />}
    </View>
  );
}

/** `subject` names what failed to load, such as `the payments`. */
export function ErrorState({
  subject,
  onRetry,
}: {
  subject: string;
  onRetry: () => unknown;
}): ReactElement {
  const isOnline = useIsOnline();
  const action = { label: 'Retry', icon: RotateCw, onPress: onRetry };
  return isOnline ? (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={`Could not load ${subject}`}
      message="The server did not answer."
      action={action}
    />
  ) : (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title="You are offline"
      message={`Connect to the internet to load ${subject}.`}
      action={action}
    />
  );
}

/** `subject` is a plural noun, such as `projects`. */
export function NoMatchesState({
  subject,
  onClearFilters,
}: {
  subject: string;
  onClearFilters: () => void;
}): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={`No matching ${subject}`}
      message="Clear the filters to see the rest."
      action={{ label: 'Clear filters', onPress: onClearFilters }}
    />
  );
}
