import type { Attachment } from '@kosmark/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { ScrollView, StatusBar } from 'react-native';
import { useMediaFile } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { IconButton, Notice, StackScreen, ThemeProvider } from '../../../shared/ui';
import { listPhotos } from '../application/photos';
import { PhotoPager } from '../components/PhotoPager';
import { PhotoProvenance } from '../components/PhotoProvenance';
import { UpdateGuard, type UpdateProps } from '../components/UpdateGuard';
import { useSharePhoto } from '../hooks/useSharePhoto';

function DownloadFailureNotice({ photo }: { photo: Attachment }): ReactElement | null {
  const { localFile, hasFailed, retryDownload } = useMediaFile(photo, 'original');
  if (localFile || !hasFailed) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      message="The full-size photo could not be downloaded. Check your connection."
      onRetry={retryDownload}
    />
  );
}

function PhotoViewer({
  project,
  update,
  initialPhotoId,
}: UpdateProps & { initialPhotoId: string }): ReactElement {
  const photos = listPhotos(update);
  const [photoIndex, setPhotoIndex] = useState(photos.findIndex(({ id }) => id === initialPhotoId));
  const share = useSharePhoto(update);
  const photo = photos[photoIndex];
  if (!photo) {
    throw new Error(`Update ${update.id} has no photo at index ${photoIndex}`);
  }
  return (
    <StackScreen
      title={`Photo ${photoIndex + 1} of ${photos.length}`}
      headerRight={
        <IconButton
          icon={Share}
          label="Share photo"
          isBusy={share.isPending}
          onPress={() => share.runAction(photo)}
        />
      }
      footer={
        <ScrollView
          className="max-h-56"
          contentContainerClassName="gap-2"
          alwaysBounceVertical={false}
        >
          <DownloadFailureNotice photo={photo} />
          <PhotoProvenance photo={photo} site={project} />
        </ScrollView>
      }
    >
      <PhotoPager photos={photos} photoIndex={photoIndex} onIndexChange={setPhotoIndex} />
    </StackScreen>
  );
}

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { projectId, updateId, attachmentId } = route.params;
  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar barStyle="light-content" />
      <UpdateGuard projectId={projectId} updateId={updateId} title="Photo">
        {props => <PhotoViewer {...props} initialPhotoId={attachmentId} />}
      </UpdateGuard>
    </ThemeProvider>
  );
}
