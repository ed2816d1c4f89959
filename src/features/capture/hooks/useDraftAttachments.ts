import { MAX_PHOTO_COUNT, type PhotoSource } from '@kosmark/domain';
import { usePreventRemove } from '@react-navigation/native';
import { partition } from 'es-toolkit/array';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAsyncAction, usePermission, useService } from '../../../shared/hooks';
import { DEVICE_ADAPTERS } from '../../../shared/infrastructure';
import { useAppNavigation } from '../../../shared/navigation';
import { formatCount, useConfirmation, useToast } from '../../../shared/ui';
import { usePdfPicker } from '../../documents';
import { Outbox, type OutboxAttachment } from '../../outbox';
import type { DraftEditor } from '../application/DraftEditor';
import { importPhoto } from '../application/importPhoto';

const IMPORT_FAILURE_MESSAGE =
  'A file could not be added. Check that it opens and that this phone has free space.';

export interface DraftAttachments {
  photos: OutboxAttachment[];
  documents: OutboxAttachment[];
  /** A picker is open or its files are being stored. */
  isBusy: boolean;
  /** The photos that are picked but not compressed yet. */
  pendingPhotoCount: number;
  isCameraDenied: boolean;
  takePhoto: () => Promise<void>;
  pickPhotos: () => Promise<void>;
  pickDocument: () => Promise<void>;
  openDocument: (document: OutboxAttachment) => void;
  removeAttachment: (attachment: OutboxAttachment) => Promise<void>;
  openSettings: () => void;
}

export function useDraftAttachments(editor: DraftEditor): DraftAttachments {
  const navigation = useAppNavigation();
  const adapters = useService(DEVICE_ADAPTERS);
  const outbox = useService(Outbox);
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const pickPdf = usePdfPicker();
  const cameraPermission = usePermission('camera');
  const [hasRequestedCamera, setHasRequestedCamera] = useState(false);
  const [pendingPhotoCount, setPendingPhotoCount] = useState(0);
  const { id: draftId, projectId, attachments } = useStore(editor.store, state => state.draft);
  const [photos, documents] = partition(attachments, ({ kind }) => kind === 'photo');
  const showFailure = (): void => showToast(IMPORT_FAILURE_MESSAGE, 'error');

  // Android can kill the app behind a picker. The stored flag reopens the draft at the next launch.
  const picker = useAsyncAction(async (addFiles: () => Promise<void>) => {
    await editor.editDraft({ isPickerOpen: true });
    await addFiles().finally(() => editor.editDraft({ isPickerOpen: false }));
  }, showFailure);

  // If the form closed now, it could be reopened without the pending photos and overwrite them.
  usePreventRemove(pendingPhotoCount > 0, () =>
    showToast('Wait a moment while the photos are saved.', 'error'),
  );

  // One at a time, because each is decoded in full. A photo that fails does not stop the rest.
  async function addPhotos(paths: string[], source: PhotoSource): Promise<void> {
    setPendingPhotoCount(paths.length);
    for (const path of paths) {
      const photo = await importPhoto({ ...adapters, outbox }, draftId, path, source).catch(
        showFailure,
      );
      setPendingPhotoCount(count => count - 1);
      if (photo) {
        await editor.addAttachment(photo);
      }
    }
  }

  async function addCameraPhoto(): Promise<void> {
    const status = await cameraPermission.requestPermission();
    setHasRequestedCamera(true);
    const path = status === 'granted' ? await adapters.camera.takePhoto() : null;
    await addPhotos(path ? [path] : [], 'camera');
  }

  async function addGalleryPhotos(): Promise<void> {
    const maxCount = MAX_PHOTO_COUNT - photos.length;
    const { paths, unreadableCount } = await adapters.camera.pickPhotos(maxCount);
    if (unreadableCount > 0) {
      showToast(
        `${formatCount(unreadableCount, 'photo')} could not be opened. If a photo is stored online, download it to this phone first.`,
        'error',
      );
    }
    await addPhotos(paths, 'gallery');
  }

  async function addDocument(): Promise<void> {
    const pdf = await pickPdf();
    if (pdf) {
      const { path, fileName } = pdf;
      const file = { path, fileName, kind: 'document', source: null, capturedAt: null } as const;
      await editor.addAttachment(await outbox.importFile(draftId, file));
    }
  }

  // Gallery photos and documents can be picked again, but a camera photo has no other copy.
  async function removeAttachment(attachment: OutboxAttachment): Promise<void> {
    const isConfirmed =
      attachment.source !== 'camera' ||
      (await requestConfirmation({
        title: `Remove photo ${photos.indexOf(attachment) + 1}?`,
        message: 'It is not in your gallery, so you cannot add it again.',
        confirmLabel: 'Remove photo',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await editor.removeAttachment(attachment.id);
    }
  }

  function openDocument({ fileName, kind, localUri, remoteKey }: OutboxAttachment): void {
    if (localUri) {
      navigation.navigate('PdfViewer', { fileName, localPath: outbox.files.getPath(localUri) });
    } else if (remoteKey) {
      navigation.navigate('PdfViewer', { fileName, remoteFile: { projectId, remoteKey, kind } });
    }
  }

  return {
    photos,
    documents,
    isBusy: picker.isPending,
    pendingPhotoCount,
    isCameraDenied:
      cameraPermission.status === 'blocked' ||
      (cameraPermission.status === 'denied' && hasRequestedCamera),
    takePhoto: () => picker.runAction(addCameraPhoto),
    pickPhotos: () => picker.runAction(addGalleryPhotos),
    pickDocument: () => picker.runAction(addDocument),
    openDocument,
    removeAttachment,
    openSettings: cameraPermission.openSettings,
  };
}
