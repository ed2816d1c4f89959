import { createTestJpeg } from '../../../../../dev/testing/server/attachmentBuilders';
import { setUpTestDivisions } from '../../../../../dev/testing/server/divisionBuilders';
import { createTestProject } from '../../../../../dev/testing/server/projectBuilders';
import { listItems } from '../../../../../dev/testing/server/recordReaders';
import { PERSISTENCE_KINDS } from '../../../../../dev/testing/server/startTestServer';
import {
  prepareUpdateInput,
  returnTestUpdate,
  submitTestUpdate,
} from '../../../../../dev/testing/server/updateBuilders';

describe.each(PERSISTENCE_KINDS)('duplicate_photo on %s', kind => {
  const createDivision = setUpTestDivisions(kind);

  async function reusePhotoOfOtherProject() {
    const division = await createDivision();
    const { admin, officer, unassignedOfficer, project } = division;
    const otherProject = await createTestProject(admin, {
      assignedOfficerIds: [unassignedOfficer.id],
    });
    const reusedPhoto = { content: await createTestJpeg() };
    const original = await submitTestUpdate(unassignedOfficer, otherProject, {
      photos: [reusedPhoto],
    });
    const update = await submitTestUpdate(officer, project, { photos: [{}, reusedPhoto] });
    return { ...division, otherProject, original, update };
  }

  test('flags a photo reused from another project', async () => {
    const { update } = await reusePhotoOfOtherProject();

    expect(update.evidenceFlags).toEqual(['duplicate_photo']);
  });

  test('gives a reviewer the original update and project of the reused photo', async () => {
    const { reviewer, otherProject, original, update } = await reusePhotoOfOtherProject();

    const { body } = await reviewer.api.get(`/updates/${update.id}`);

    expect(body.duplicatePhotos).toEqual([
      {
        attachmentId: update.attachmentIds[1],
        original: {
          updateId: original.id,
          projectId: otherProject.id,
          projectCode: otherProject.code,
          effectiveAt: original.effectiveAt,
        },
      },
    ]);
  });

  test('hides an unreadable project in the response to the submission', async () => {
    const { update } = await reusePhotoOfOtherProject();

    expect(update.duplicatePhotos).toMatchObject([{ original: null }]);
  });

  test('hides an unreadable project in a single update', async () => {
    const { officer, update } = await reusePhotoOfOtherProject();

    const { body } = await officer.api.get(`/updates/${update.id}`);

    expect(body.duplicatePhotos).toMatchObject([{ original: null }]);
  });

  test('hides an unreadable project in a list', async () => {
    const { officer } = await reusePhotoOfOtherProject();

    const [update] = await listItems(officer, '/updates');

    expect(update.duplicatePhotos).toMatchObject([{ original: null }]);
  });

  test('shows a field officer the first of several uses in a readable project', async () => {
    const { officer, project } = await createDivision();
    const photos = [{ content: await createTestJpeg() }];
    const firstUpdate = await submitTestUpdate(officer, project, { photos });
    await submitTestUpdate(officer, project, { photos });

    const update = await submitTestUpdate(officer, project, { photos });

    expect(update.duplicatePhotos).toMatchObject([{ original: { updateId: firstUpdate.id } }]);
  });

  test('ignores a copy whose update was never submitted', async () => {
    const { officer, project } = await createDivision();
    const photos = [{ content: await createTestJpeg() }];
    await prepareUpdateInput(officer, project, { photos });

    expect((await submitTestUpdate(officer, project, { photos })).evidenceFlags).toEqual([]);
  });

  test('ignores the photos of every returned predecessor', async () => {
    const { officer, reviewer, project } = await createDivision();
    const photos = [{ content: await createTestJpeg() }];
    const first = await submitTestUpdate(officer, project, { photos });
    await returnTestUpdate(reviewer, first);
    const second = await submitTestUpdate(officer, project, { replacesUpdateId: first.id });
    await returnTestUpdate(reviewer, second);

    const third = await submitTestUpdate(officer, project, { replacesUpdateId: second.id, photos });

    expect(third.evidenceFlags).toEqual([]);
  });

  test('stays on a replacement that keeps the reused photo', async () => {
    const { officer, reviewer, project, update } = await reusePhotoOfOtherProject();
    await returnTestUpdate(reviewer, update);

    const replacement = await submitTestUpdate(officer, project, {
      replacesUpdateId: update.id,
      photos: [],
      attachmentIds: update.attachmentIds,
    });

    expect(replacement.evidenceFlags).toEqual(['duplicate_photo']);
  });
});
