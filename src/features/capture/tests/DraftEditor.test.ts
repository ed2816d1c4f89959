import { MINUTE_MS, type LocationFix, type PhotoSource } from '@kosmark/domain';
import { FakeClock } from '../../../../dev/adapters/FakeClock';
import type { FakeDevice } from '../../../../dev/adapters/FakeDevice';
import { createTestDevice } from '../../../../dev/testing/app/createTestDevice';
import { Outbox } from '../../outbox';
import { DraftEditor } from '../application/DraftEditor';
import { createDraft } from '../application/drafts';
import { importPhoto } from '../application/importPhoto';

const PROJECT = { id: 'project', code: 'RD/2026/014', name: 'Wai–Pachwad road' };
const SITE_FIX = { lat: 17.9012, lng: 73.9485, accuracyM: 8, isMockLocation: false };
const OFFICE_FIX = { ...SITE_FIX, lat: 17.6914, lng: 74.0009 };

let device: FakeDevice;
let outbox: Outbox;
let editor: DraftEditor;

beforeEach(() => {
  device = createTestDevice({ clock: new FakeClock(Date.parse('2027-01-08T04:00:00Z')) });
  outbox = new Outbox(device, 'officer');
  editor = new DraftEditor(outbox, device.clock, createDraft(PROJECT, device.clock.getTime()));
});

function receiveFix(fix: LocationFix, elapsedMinutes = 0) {
  device.clock.advanceTime(elapsedMinutes * MINUTE_MS);
  editor.receiveFix({ ...fix, timestamp: device.clock.getTime() });
}

async function addPhoto(source: PhotoSource) {
  const path = await device.camera.takePhoto();
  const photo = await importPhoto({ ...device, outbox }, editor.getDraft().id, path, source);
  await editor.addAttachment(photo);
  return photo;
}

describe('the position and time of a draft', () => {
  const siteVisit = { position: SITE_FIX, capturedAt: '2027-01-08T04:00:00.000Z' };

  test('are those of the first input, not of the opening of the form', async () => {
    receiveFix(OFFICE_FIX);
    receiveFix(SITE_FIX, 120);

    await editor.editDraft({ physicalPct: 40 });

    expect(editor.getDraft()).toMatchObject({
      position: SITE_FIX,
      capturedAt: '2027-01-08T06:00:00.000Z',
    });
  });

  test('stay when the remarks are finished in the office', async () => {
    receiveFix(SITE_FIX);
    await addPhoto('camera');

    receiveFix(OFFICE_FIX, 120);
    await editor.editDraft({ remarks: 'Finished in the office' });

    expect(editor.getDraft()).toMatchObject(siteVisit);
  });

  test('stay when a gallery photo is added in the office', async () => {
    receiveFix(SITE_FIX);
    await editor.editDraft({ physicalPct: 40 });

    receiveFix(OFFICE_FIX, 120);
    await addPhoto('gallery');

    expect(editor.getDraft()).toMatchObject({
      ...siteVisit,
      attachments: [{ position: null, capturedAt: null }],
    });
  });

  test('follow another camera photo, while the earlier photo keeps its own', async () => {
    receiveFix(SITE_FIX);
    await addPhoto('camera');

    receiveFix(OFFICE_FIX, 120);
    await addPhoto('camera');

    const officeVisit = { position: OFFICE_FIX, capturedAt: '2027-01-08T06:00:00.000Z' };
    expect(editor.getDraft()).toMatchObject({
      ...officeVisit,
      attachments: [siteVisit, officeVisit],
    });
  });

  test('stay together when another camera photo gets no fix', async () => {
    receiveFix(SITE_FIX);
    await addPhoto('camera');

    device.clock.advanceTime(120 * MINUTE_MS);
    await addPhoto('camera');

    expect(editor.getDraft()).toMatchObject({
      ...siteVisit,
      attachments: [siteVisit, { position: null }],
    });
  });

  test('return to those of the remaining camera photo when a later one is removed', async () => {
    receiveFix(SITE_FIX);
    await addPhoto('camera');
    receiveFix(OFFICE_FIX, 120);
    const officePhoto = await addPhoto('camera');

    await editor.removeAttachment(officePhoto.id);

    expect(editor.getDraft()).toMatchObject(siteVisit);
  });

  test('recorded by typing are replaced by a first camera photo without a fix', async () => {
    receiveFix(OFFICE_FIX);
    await editor.editDraft({ remarks: 'Started in the office' });
    device.clock.advanceTime(120 * MINUTE_MS);

    await addPhoto('camera');

    expect(editor.getDraft()).toMatchObject({
      position: null,
      capturedAt: '2027-01-08T06:00:00.000Z',
    });
  });

  test('are recorded when a blank form returns from 3 minutes in the gallery', async () => {
    await editor.editDraft({ isPickerOpen: true });
    receiveFix(SITE_FIX, 3);

    await addPhoto('gallery');

    expect(editor.getDraft()).toMatchObject({
      position: SITE_FIX,
      capturedAt: '2027-01-08T04:03:00.000Z',
    });
  });

  test('take a first fix that arrives 1 minute after the photo', async () => {
    await addPhoto('camera');

    receiveFix(SITE_FIX, 1);

    expect(editor.getDraft()).toMatchObject({ ...siteVisit, attachments: [siteVisit] });
  });

  test('ignore a first fix that arrives 3 minutes after the photo', async () => {
    await addPhoto('camera');

    receiveFix(OFFICE_FIX, 3);

    expect(editor.getDraft().position).toBeNull();
  });

  test('ignore a fix received before the drive to the site', async () => {
    receiveFix(OFFICE_FIX);
    device.clock.advanceTime(120 * MINUTE_MS);

    await addPhoto('camera');

    expect(editor.getDraft().position).toBeNull();
  });

  test('ignore a fix with an accuracy of 101 m', async () => {
    receiveFix({ ...SITE_FIX, accuracyM: 101 });

    await addPhoto('camera');

    expect(editor.getDraft().position).toBeNull();
  });
});

describe('DraftEditor', () => {
  test('leaves no row or file when the only photo is removed', async () => {
    const photo = await addPhoto('camera');

    await editor.removeAttachment(photo.id);

    expect(await device.outboxStorage.getKeys()).toEqual([]);
    expect(device.fileSystem.listDescendantPaths('/device')).toEqual([]);
  });

  test('stores the input of a failed write with the next change', async () => {
    device.outboxStorage.failingWriteCount = 1;
    await editor.editDraft({ remarks: 'Typed on a full disk' });

    await editor.editDraft({ physicalPct: 40 });

    expect(outbox.store.getState().records).toMatchObject([
      { remarks: 'Typed on a full disk', physicalPct: 40 },
    ]);
  });

  test('does not recreate a submitted update on a late change', async () => {
    await addPhoto('camera');
    await editor.queueUpdate({ physicalPct: 40, remarks: 'Sub-base laid.' });
    await outbox.removeSubmittedRecord(editor.getDraft().id);

    await editor.editDraft({ remarks: 'Late keystroke' });

    expect(await device.outboxStorage.getKeys()).toEqual([]);
  });
});
