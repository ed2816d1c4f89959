import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { Camera } from '../../application/ports';
import { convertUriToPath } from './fileUris';

function getAssetPath({ uri, width = 0 }: Asset): string {
  // iOS reports a photo that failed to load, such as one kept only in iCloud, with width 0.
  if (!uri || width <= 0) {
    throw new Error(`Image picker returned an unreadable asset: uri=${uri}, width=${width}`);
  }
  return convertUriToPath(uri);
}

export class NativeCamera implements Camera {
  private isPickerOpen = false;

  async takePhoto(): Promise<string | null> {
    const [path] = await this.openPicker(() =>
      launchCamera({ mediaType: 'photo', cameraType: 'back', saveToPhotos: false }),
    );
    return path ?? null;
  }

  async pickPhotos(maxCount: number): Promise<string[]> {
    // The library reads a selectionLimit of 0 as unlimited.
    if (maxCount < 1) {
      return [];
    }
    const paths = await this.openPicker(() =>
      launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        assetRepresentationMode: 'current',
      }),
    );
    // Android versions without the system photo picker ignore selectionLimit.
    return paths.slice(0, maxCount);
  }

  private async openPicker(launchPicker: () => Promise<ImagePickerResponse>): Promise<string[]> {
    // A second launch would replace the native callback, and the first would never resolve.
    if (this.isPickerOpen) {
      return [];
    }
    this.isPickerOpen = true;
    try {
      const { errorCode, errorMessage = '', assets = [] } = await launchPicker();
      if (errorCode) {
        throw new Error(`Image picker failed with errorCode=${errorCode}. ${errorMessage}`);
      }
      return assets.map(getAssetPath);
    } finally {
      this.isPickerOpen = false;
    }
  }
}
