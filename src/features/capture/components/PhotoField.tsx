import { MAX_PHOTO_COUNT } from '@kosmark/domain';
import { range } from 'es-toolkit/math';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Field, Notice } from '../../../shared/ui';
import type { DraftAttachments } from '../hooks/useDraftAttachments';
import { PhotoPreviewSheet } from './PhotoPreviewSheet';
import { PendingPhotoTile, DraftPhotoTile, SourceTile } from './PhotoTiles';

interface PhotoFieldProps {
  projectId: string;
  attachments: DraftAttachments;
  hasError: boolean;
}

export function PhotoField({ projectId, attachments, hasError }: PhotoFieldProps): ReactElement {
  const { photos, pendingPhotoCount, isBusy, isCameraDenied } = attachments;
  const [previewedPhotoId, setPreviewedPhotoId] = useState<string | null>(null);
  const previewedPhoto = photos.find(({ id }) => id === previewedPhotoId);
  const sourceProps = { hasError, isDisabled: isBusy || photos.length >= MAX_PHOTO_COUNT };

  return (
    <Field
      label="Photos"
      counter={`${photos.length} of ${MAX_PHOTO_COUNT}`}
      errorMessage={hasError ? 'Add at least one photo.' : undefined}
    >
      <View className="-mx-1 flex-row flex-wrap">
        <SourceTile label="Camera" icon={Camera} onPress={attachments.takePhoto} {...sourceProps} />
        <SourceTile
          label="Gallery"
          icon={ImageIcon}
          onPress={attachments.pickPhotos}
          {...sourceProps}
        />
        {photos.map((photo, index) => (
          <DraftPhotoTile
            key={photo.id}
            projectId={projectId}
            photo={photo}
            photoNumber={index + 1}
            onOpen={() => setPreviewedPhotoId(photo.id)}
            onRemove={() => attachments.removeAttachment(photo)}
          />
        ))}
        {range(pendingPhotoCount).map(index => (
          <PendingPhotoTile key={index} />
        ))}
      </View>
      {isCameraDenied && (
        <Notice
          tone="warning"
          icon={CameraOff}
          message="Camera access is off. Allow it in Settings, or add photos from the gallery."
          action={{ label: 'Open settings', onPress: attachments.openSettings }}
        />
      )}
      {previewedPhoto && (
        <PhotoPreviewSheet
          projectId={projectId}
          photo={previewedPhoto}
          title={`Photo ${photos.indexOf(previewedPhoto) + 1} of ${photos.length}`}
          onClose={() => setPreviewedPhotoId(null)}
        />
      )}
    </Field>
  );
}
