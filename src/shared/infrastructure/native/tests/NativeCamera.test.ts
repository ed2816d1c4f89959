import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { NativeCamera } from '../NativeCamera';

// The library resolves cancellations and errors; it never rejects.
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function buildResponse(...fileNames: string[]) {
  return { assets: fileNames.map(fileName => ({ uri: `file:///cache/${fileName}`, width: 4000 })) };
}

describe('NativeCamera.takePhoto', () => {
  test('resolves the decoded path', async () => {
    jest.mocked(launchCamera).mockResolvedValue(buildResponse('site%201.jpg'));
    expect(await new NativeCamera().takePhoto()).toBe('/cache/site 1.jpg');
  });

  test('resolves null when the user cancels', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });
    expect(await new NativeCamera().takePhoto()).toBeNull();
  });

  test.each(['camera_unavailable', 'permission', 'others'] as const)(
    'rejects for errorCode %s',
    async errorCode => {
      jest.mocked(launchCamera).mockResolvedValue({ errorCode });
      await expect(new NativeCamera().takePhoto()).rejects.toThrow(`errorCode=${errorCode}`);
    },
  );

  test('rejects an asset of width 0', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: 'file:///a', width: 0 }] });
    await expect(new NativeCamera().takePhoto()).rejects.toThrow('"uri":"file:///a","width":0');
  });

  test('resolves null for a second call while the camera is open', async () => {
    jest.mocked(launchCamera).mockResolvedValue(buildResponse('a.jpg'));
    const camera = new NativeCamera();
    const paths = await Promise.all([camera.takePhoto(), camera.takePhoto()]);
    expect(paths).toEqual(['/cache/a.jpg', null]);
  });

  test('opens the camera again after a failure', async () => {
    jest.mocked(launchCamera).mockResolvedValueOnce({ errorCode: 'others' });
    jest.mocked(launchCamera).mockResolvedValueOnce(buildResponse('a.jpg'));
    const camera = new NativeCamera();
    await Promise.allSettled([camera.takePhoto()]);
    expect(await camera.takePhoto()).toBe('/cache/a.jpg');
  });
});

describe('NativeCamera.pickPhotos', () => {
  test('resolves no paths when the user cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
    expect(await new NativeCamera().pickPhotos(3)).toEqual({ paths: [], unreadableCount: 0 });
  });

  test('truncates a selection that exceeds maxCount', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue(buildResponse('a.jpg', 'b.png', 'c.jpg'));
    expect(await new NativeCamera().pickPhotos(2)).toEqual({
      paths: ['/cache/a.jpg', '/cache/b.png'],
      unreadableCount: 0,
    });
  });

  test('does not open the picker when maxCount is 0', async () => {
    jest.mocked(launchImageLibrary).mockClear();
    await new NativeCamera().pickPhotos(0);
    expect(launchImageLibrary).not.toHaveBeenCalled();
  });

  test.each([{ uri: 'file:///a', width: 0 }, { width: 4000 }])(
    'counts the asset %j as unreadable and keeps the others',
    async unreadableAsset => {
      const assets = [unreadableAsset, ...buildResponse('b.jpg').assets];
      jest.mocked(launchImageLibrary).mockResolvedValue({ assets });
      expect(await new NativeCamera().pickPhotos(2)).toEqual({
        paths: ['/cache/b.jpg'],
        unreadableCount: 1,
      });
    },
  );
});
