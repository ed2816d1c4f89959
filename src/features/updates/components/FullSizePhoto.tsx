import type { Attachment } from '@kosmark/domain';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useMediaFile } from '../../../shared/hooks';
import { Icon } from '../../../shared/ui';

export interface ViewportSize {
  width: number;
  height: number;
}

/** Shows the thumbnail until the original has been downloaded. */
export function FullSizePhoto({
  photo,
  viewportSize,
}: {
  photo: Attachment;
  viewportSize: ViewportSize;
}): ReactElement | null {
  const thumbnail = useMediaFile(photo, 'thumbnail');
  const original = useMediaFile(photo, 'original');
  const uri = (original.localFile ?? thumbnail.localFile)?.uri;
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  useEffect(() => {
    if (uri) {
      Image.getSize(uri, (width, height) => setAspectRatio(width / height));
    }
  }, [uri]);

  if (!uri) {
    return original.hasFailed ? <Icon icon={ImageOff} size={40} /> : null;
  }
  // The gallery limits panning to the size of its child, which must therefore match the photo.
  const imageSize = aspectRatio ? fitContainer(aspectRatio, viewportSize) : viewportSize;
  // Without `scale`, Android decodes a local file at the view's size and zooming shows no detail.
  return <Image source={{ uri }} resizeMode="contain" resizeMethod="scale" style={imageSize} />;
}
