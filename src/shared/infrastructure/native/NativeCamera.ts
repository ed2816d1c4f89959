import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { Camera, PickedPhotos } from '../../application/ports';
import { convertUriToPath } from './fileUris';

function listReadablePaths(assets: Asset[]): string[] {
  // iOS reports a photo that failed to load, such as one kept only in iCloud, with width 0.
  return assets.flatMap(({ uri, width = 0 }) => (uri && width > 0 ? [convertUriToPath(uri)] : []));
}

export class NativeCamera implements Camera {
  private isPickerOpen = false;

  async takePhoto(): Promise<string | null> {
    const assets = await this.openPicker(() =>
      launchCamera({ mediaType: 'photo', cameraType: 'back', saveToPhotos: false }),
    );
    const [path = null] = listReadablePaths(assets);
    if (assets.length > 0 && !path) {
      throw new Error(`Camera returned unreadable assets: ${JSON.stringify(assets)}`);
    }
    return path;
  }

  async pickPhotos(maxCount: number): Promise<PickedPhotos> {
    // The library reads a selectionLimit of 0 as unlimited.
    if (maxCount < 1) {
      return { paths: [], unreadableCount: 0 };
    }
    const assets = await this.openPicker(() =>
      launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        assetRepresentationMode: 'current',
      }),
    );
    const paths = listReadablePaths(assets);
    // Android versions without the system photo picker ignore selectionLimit.
    return { paths: paths.slice(0, maxCount), unreadableCount: assets.length - paths.length };
  }

  private async openPicker(launchPicker: () => Promise<ImagePickerResponse>): Promise<Asset[]> {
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
      return assets;
    } finally {
      this.isPickerOpen = false;
    }
  }
}
