import type { Attachment, AttachmentFields } from '@kosmark/domain';
import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { TestUser } from './startTestServer';
import { requireSuccess, type TestResponse } from './TestClient';

export type UploadFields = Partial<AttachmentFields>;

/** Random pixels, so that no two photos count as duplicates. */
export function createTestJpeg(width = 64, height = 48): Promise<Buffer> {
  const channels = 3;
  return sharp(randomBytes(width * height * channels), { raw: { width, height, channels } })
    .jpeg()
    .toBuffer();
}

/** Not a valid PDF: the server checks only the signature. */
export function createTestPdf(sizeBytes = 1024): Buffer {
  return Buffer.from(`%PDF-1.4\n%${randomUUID()}\n`.padEnd(sizeBytes));
}

export function buildUploadForm(fields: UploadFields, content: Buffer): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      form.append(name, String(value));
    }
  }
  const fileName = fields.kind === 'document' ? 'measurements.pdf' : 'site.jpg';
  form.append('file', new Blob([new Uint8Array(content)]), fileName);
  return form;
}

/** Resolves any status, for tests of error responses. */
export function sendUpload(
  user: TestUser,
  fields: UploadFields,
  content: Buffer,
): Promise<TestResponse<Attachment>> {
  return user.api.post<Attachment>('/attachments', buildUploadForm(fields, content));
}

/** Without `fields.updateId`, the photo belongs to an update that is never submitted. */
export async function uploadTestPhoto(
  user: TestUser,
  fields: UploadFields = {},
  content?: Buffer,
): Promise<Attachment> {
  const allFields = { id: randomUUID(), updateId: randomUUID(), kind: 'photo' as const, ...fields };
  return requireSuccess(sendUpload(user, allFields, content ?? (await createTestJpeg())));
}

/** `fields` names a `projectId` for a project document, or an `updateId`. */
export function uploadTestDocument(
  user: TestUser,
  fields: UploadFields,
  content: Buffer = createTestPdf(),
): Promise<Attachment> {
  return requireSuccess(
    sendUpload(user, { id: randomUUID(), kind: 'document', ...fields }, content),
  );
}
