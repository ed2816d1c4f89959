import { clsx } from 'clsx';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, Pressable, useWindowDimensions, View } from 'react-native';
import { Icon, Text, useTheme, type Action } from '../../../shared/ui';
import { OutboxPhoto, type OutboxAttachment } from '../../outbox';

const MIN_FOUR_COLUMN_WIDTH_DP = 350;

function GridCell({ children }: PropsWithChildren): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasFourColumns = width / fontScale >= MIN_FOUR_COLUMN_WIDTH_DP;
  return (
    <View className={clsx('p-1', hasFourColumns ? 'w-1/4' : 'w-[33.3%]')}>
      <View className="aspect-square w-full">{children}</View>
    </View>
  );
}

interface SourceTileProps extends Required<Action> {
  hasError: boolean;
  isDisabled: boolean;
}

export function SourceTile({
  label,
  icon,
  onPress,
  hasError,
  isDisabled,
}: SourceTileProps): ReactElement {
  return (
    <GridCell>
      <Pressable
        role="button"
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={clsx(
          'flex-1 items-center justify-center gap-1 rounded-xl border border-dashed bg-card px-1 active:opacity-70',
          hasError ? 'border-danger' : 'border-physical',
          isDisabled && 'opacity-50',
        )}
      >
        <Icon icon={icon} size={22} color="info" />
        <Text size="caption" weight="semibold" color="info" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      </Pressable>
    </GridCell>
  );
}

interface DraftPhotoTileProps {
  projectId: string;
  photo: OutboxAttachment;
  /** Starts at 1. */
  photoNumber: number;
  onOpen: () => void;
  onRemove: () => unknown;
}

export function DraftPhotoTile({
  projectId,
  photo,
  photoNumber,
  onOpen,
  onRemove,
}: DraftPhotoTileProps): ReactElement {
  const isFromGallery = photo.source === 'gallery';
  return (
    <GridCell>
      <Pressable
        role="button"
        aria-label={`View photo ${photoNumber}${isFromGallery ? ', from the gallery' : ''}`}
        onPress={onOpen}
        className="flex-1 active:opacity-70"
      >
        <OutboxPhoto projectId={projectId} photo={photo} className="flex-1" />
        {isFromGallery && (
          <View className="absolute bottom-1 left-1 rounded-lg bg-black/70 p-1">
            <Icon icon={ImageIcon} size={13} color="on-primary" />
          </View>
        )}
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Remove photo ${photoNumber}`}
        onPress={() => onRemove()}
        className="absolute -right-1 -top-1 h-12 w-12 items-end p-2 active:opacity-70"
      >
        <View className="rounded-full bg-black/70 p-1">
          <Icon icon={X} size={15} color="on-primary" />
        </View>
      </Pressable>
    </GridCell>
  );
}

export function PendingPhotoTile(): ReactElement {
  const { colors } = useTheme();
  return (
    <GridCell>
      <View className="flex-1 items-center justify-center rounded-xl bg-muted">
        <ActivityIndicator aria-label="Preparing photo" color={colors.secondary} />
      </View>
    </GridCell>
  );
}
