import type {
  FlaggedProject,
  ProgressUpdate,
  Project,
  SubmitUpdateInput,
  UpdateComment,
} from '@kosmark/domain';
import { randomUUID } from 'node:crypto';
import { uploadTestDocument, uploadTestPhoto, type UploadFields } from './attachmentBuilders';
import type { TestUser } from './startTestServer';
import { requireSuccess } from './TestClient';

type ProjectSite = Pick<Project, 'id' | 'lat' | 'lng'>;
type TestFile = UploadFields & { content?: Buffer };

interface UpdateOverrides extends Partial<SubmitUpdateInput> {
  /** The photos to upload. The default is one, without provenance. */
  photos?: TestFile[];
  documents?: TestFile[];
}

/** Uploads the attachments, and returns the body of a 40% update captured now at the site's pin. */
export async function prepareUpdateInput(
  author: TestUser,
  project: ProjectSite,
  { photos = [{}], documents = [], ...overrides }: UpdateOverrides = {},
): Promise<Partial<SubmitUpdateInput>> {
  const updateId = overrides.id ?? randomUUID();
  const attachments = await Promise.all([
    ...photos.map(({ content, ...fields }) =>
      uploadTestPhoto(author, { updateId, ...fields }, content),
    ),
    ...documents.map(({ content, ...fields }) =>
      uploadTestDocument(author, { updateId, ...fields }, content),
    ),
  ]);
  return {
    id: updateId,
    projectId: project.id,
    physicalPct: 40,
    remarks: 'Sub-base laid and compacted up to chainage 2+400.',
    lat: project.lat,
    lng: project.lng,
    accuracyM: 8,
    capturedAt: new Date().toISOString(),
    attachmentIds: attachments.map(attachment => attachment.id),
    ...overrides,
  };
}

export async function submitTestUpdate(
  author: TestUser,
  project: ProjectSite,
  overrides: UpdateOverrides = {},
): Promise<ProgressUpdate> {
  const input = await prepareUpdateInput(author, project, overrides);
  return requireSuccess(author.api.post<ProgressUpdate>('/updates', input));
}

export function approveTestUpdate(
  reviewer: TestUser,
  update: { id: string },
  body: { overrideLowerPct?: boolean } = {},
): Promise<ProgressUpdate> {
  return requireSuccess(reviewer.api.post<ProgressUpdate>(`/updates/${update.id}/approve`, body));
}

export function returnTestUpdate(
  reviewer: TestUser,
  update: { id: string },
  returnReason = 'The photos do not show the compacted layer.',
): Promise<ProgressUpdate> {
  return requireSuccess(
    reviewer.api.post<ProgressUpdate>(`/updates/${update.id}/return`, { returnReason }),
  );
}

export async function createApprovedUpdate(
  author: TestUser,
  reviewer: TestUser,
  project: ProjectSite,
  overrides: UpdateOverrides = {},
): Promise<ProgressUpdate> {
  return approveTestUpdate(reviewer, await submitTestUpdate(author, project, overrides));
}

/** Completes the project with a 100% update by its assigned `officer`, and closes it. */
export async function closeTestProject(
  officer: TestUser,
  admin: TestUser,
  project: ProjectSite,
): Promise<FlaggedProject> {
  await createApprovedUpdate(officer, admin, project, { physicalPct: 100 });
  return requireSuccess(admin.api.post<FlaggedProject>(`/projects/${project.id}/close`));
}

export function createTestComment(
  author: TestUser,
  update: { id: string },
  text = 'Please add a photo of the culvert.',
): Promise<UpdateComment> {
  return requireSuccess(
    author.api.post<UpdateComment>('/comments', { id: randomUUID(), updateId: update.id, text }),
  );
}
