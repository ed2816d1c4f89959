import { clsx } from 'clsx';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useService } from '../../../shared/hooks';
import { DEVICE_ADAPTERS } from '../../../shared/infrastructure';
import { Icon, Thumbnail } from '../../../shared/ui';
import { Outbox } from '../application/Outbox';
import type { OutboxAttachment } from '../application/outboxRecord';

interface OutboxPhotoProps {
  projectId: string;
  /** Undefined shows a placeholder. */
  photo: OutboxAttachment | undefined;
  resizeMode?: 'cover' | 'contain';
  /** Gives the size. */
  className: string;
}

export function OutboxPhoto({
  projectId,
  photo,
  resizeMode = 'cover',
  className,
}: OutboxPhotoProps): ReactElement {
  const { fileSystem } = useService(DEVICE_ADAPTERS);
  const { files } = useService(Outbox);
  if (photo?.remoteKey && !photo.localUri) {
    const { remoteKey, kind } = photo;
    return <Thumbnail photo={{ projectId, remoteKey, kind }} className={className} />;
  }
  return (
    <View
      className={clsx('items-center justify-center overflow-hidden rounded-xl bg-muted', className)}
    >
      {photo?.localUri ? (
        <Image
          source={{ uri: fileSystem.getFileUri(files.getPath(photo.localUri)) }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={ImageIcon} />
      )}
    </View>
  );
}
