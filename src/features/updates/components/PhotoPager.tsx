import type { Attachment } from '@kosmark/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useMediaFile } from '../../../shared/hooks';
import { Chip, IconButton } from '../../../shared/ui';
import { FullSizePhoto, type ViewportSize } from './FullSizePhoto';

/** The current photo and its two neighbours; each one downloads its original. */
const RENDERED_PHOTO_COUNT = 3;
/** Enlarging a 1600 px photo further shows no more detail. */
const MAX_ZOOM_SCALE = 4;

interface PhotoPagerProps {
  photos: Attachment[];
  photoIndex: number;
  onIndexChange: (index: number) => void;
}

/** Explains why the photo is blurred or absent while its original downloads. */
function DownloadIndicator({ photo }: { photo: Attachment }): ReactElement | null {
  const { localFile, hasFailed } = useMediaFile(photo, 'original');
  if (localFile || hasFailed) {
    return null;
  }
  return (
    <View className="pointer-events-none absolute inset-x-3 top-3 items-center">
      <Chip label="Loading the full-size photo" tone="neutral" icon={Download} />
    </View>
  );
}

/** Swipe and pinch, with buttons for those who cannot swipe. */
export function PhotoPager({ photos, photoIndex, onIndexChange }: PhotoPagerProps): ReactElement {
  const galleryRef = useRef<GalleryRefType>(null);
  const [viewportSize, setViewportSize] = useState<ViewportSize>({ width: 0, height: 0 });
  const currentPhoto = photos[photoIndex];

  function showPhoto(index: number): void {
    galleryRef.current?.setIndex(index);
    onIndexChange(index);
  }

  return (
    <View
      className="flex-1 overflow-hidden bg-black"
      onLayout={({ nativeEvent: { layout } }) =>
        setViewportSize({ width: layout.width, height: layout.height })
      }
    >
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={photoIndex}
        windowSize={RENDERED_PHOTO_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        tapOnEdgeToItem={false}
        keyExtractor={photo => photo.id}
        renderItem={photo => <FullSizePhoto photo={photo} viewportSize={viewportSize} />}
        onIndexChange={onIndexChange}
      />
      {currentPhoto && <DownloadIndicator photo={currentPhoto} />}
      {photoIndex > 0 && (
        <View className="absolute bottom-3 left-3 rounded-full bg-card">
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            onPress={() => showPhoto(photoIndex - 1)}
          />
        </View>
      )}
      {photoIndex < photos.length - 1 && (
        <View className="absolute bottom-3 right-3 rounded-full bg-card">
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            onPress={() => showPhoto(photoIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}
