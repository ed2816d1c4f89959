import type { EvidenceFlag } from '@kosmark/domain';
import { explainEvidenceFlag } from '../application/explainEvidenceFlag';

type Evidence = Parameters<typeof explainEvidenceFlag>[1];

const SITE = { lat: 17.9, lng: 73.9, siteRadiusM: 300, alignmentPoints: [] };
const ORIGINAL = {
  updateId: 'earlier-update',
  projectId: 'other-project',
  projectCode: 'BR/2025/003',
  effectiveAt: '2026-12-18T20:00:00.000Z',
};

function buildPhotos(distancesM: (number | null)[]): Evidence['attachments'] {
  return distancesM.map((distanceM, index) => ({
    id: `photo-${index + 1}`,
    kind: 'photo',
    distanceM,
  }));
}

function explainFlag(flag: EvidenceFlag, overrides: Partial<Evidence>) {
  const evidence = {
    distanceM: 20,
    capturedAt: '2027-01-08T04:02:00.000Z',
    attachments: buildPhotos([null, null, null]),
    duplicatePhotos: [],
    ...overrides,
  };
  return explainEvidenceFlag(flag, evidence, SITE);
}

describe('explainEvidenceFlag', () => {
  test('off_site for the update gives its distance and the radius', () => {
    expect(explainFlag('off_site', { distanceM: 2000 })).toBe(
      'Saved 2.0 km from the site; the limit is 300 m.',
    );
  });

  test('off_site for one photo names that photo', () => {
    expect(explainFlag('off_site', { attachments: buildPhotos([15, 850]) })).toBe(
      'Photo 2 was taken 850 m from the site; the limit is 300 m.',
    );
  });

  test('off_site within the current radius says that the radius changed', () => {
    expect(explainFlag('off_site', { distanceM: 250 })).toBe(
      'It was outside the site radius when received; the radius has been widened since.',
    );
  });

  test('duplicate_photo names the earlier project and its date in Asia/Kolkata', () => {
    const duplicatePhotos = [{ attachmentId: 'photo-2', original: ORIGINAL }];

    expect(explainFlag('duplicate_photo', { duplicatePhotos })).toBe(
      'Photo 2 was already sent for BR/2025/003 on 19 Dec 2026.',
    );
  });

  test('duplicate_photo for several photos of one update names that update once', () => {
    const duplicatePhotos = ['photo-1', 'photo-2', 'photo-3'].map(attachmentId => ({
      attachmentId,
      original: ORIGINAL,
    }));

    expect(explainFlag('duplicate_photo', { duplicatePhotos })).toBe(
      'Photos 1, 2 and 3 were already sent for BR/2025/003 on 19 Dec 2026.',
    );
  });

  test('duplicate_photo with a hidden original names no project', () => {
    const duplicatePhotos = [{ attachmentId: 'photo-1', original: null }];

    expect(explainFlag('duplicate_photo', { duplicatePhotos })).toBe(
      'Photo 1 was already sent with an earlier update.',
    );
  });

  test("clock_skew gives the phone's time", () => {
    expect(explainFlag('clock_skew', { capturedAt: '2019-01-01T00:00:00.000Z' })).toBe(
      "The phone's clock read 1 Jan 2019, 05:30, so the update is dated by when it was received.",
    );
  });
});
