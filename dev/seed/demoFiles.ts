import { formatDate, getCalendarDate, groupIndianDigits, type Attachment } from '@kosmark/domain';
import { memoize } from 'es-toolkit';
import sharp from 'sharp';
import { createSamplePdf } from '../adapters/sampleFiles';
import { drawSiteIllustration, type SiteScene } from '../illustrations/drawSiteIllustration';
import { buildUploadForm, type UploadFields } from '../testing/server/attachmentBuilders';
import type { DemoUser } from './demoUsers';
import { calculateCostShare, type DemoWork } from './demoWorks';
import { createSeedId, type SeedClient } from './SeedClient';

const PHOTO_WIDTH_PX = 960;

// Rendering is the slowest step of the seed, so updates at one stage share their images.
const renderScene = memoize(
  (scene: SiteScene) =>
    sharp(Buffer.from(drawSiteIllustration(scene, PHOTO_WIDTH_PX)))
      .jpeg()
      .toBuffer(),
  { getCacheKey: scene => JSON.stringify(scene) },
);

/** Decoders ignore `trailer`, which gives identical images different digests. */
export async function createSitePhoto(scene: SiteScene, trailer: string): Promise<Buffer> {
  return Buffer.concat([await renderScene(scene), Buffer.from(trailer)]);
}

/** Resolves the id of the attachment. */
export async function uploadFile(
  client: SeedClient,
  user: DemoUser,
  fields: UploadFields,
  content: Buffer,
): Promise<string> {
  const payload = buildUploadForm(fields, content);
  const attachment = await client.sendRequest<Attachment>(user, {
    method: 'POST',
    url: '/attachments',
    payload,
  });
  return attachment.id;
}

export function uploadDocument(
  client: SeedClient,
  user: DemoUser,
  work: DemoWork,
  title: string,
  owner: Pick<UploadFields, 'projectId' | 'updateId'>,
): Promise<string> {
  const firstPageLines = [
    `No. EE/SAT/${work.code}, dated ${formatDate(getCalendarDate(client.time))}`,
    '',
    `Scheme: ${work.scheme}`,
    `Agency: ${work.contractor}`,
    `Sanctioned cost: Rs. ${groupIndianDigits(calculateCostShare(work, 100))}`,
    `Period of completion: ${work.durationDays} days, including the monsoon`,
    `Engineer in charge: ${work.officers[0].name}`,
    '',
    'The work is to be carried out to the approved drawings, estimate and specifications.',
    'This document is kept on the file of the work, with the conditions overleaf.',
    '',
    user.name,
  ];
  const secondPageLines = [
    '1. Materials are tested at an approved laboratory before use.',
    '2. Measurements are recorded jointly in the measurement book.',
    '3. Progress is reported with site photographs at least once a month.',
    '4. No extra item is executed without written approval.',
  ];
  const id = createSeedId(`${work.code} ${title}`);
  const content = Buffer.from(createSamplePdf(title, [firstPageLines, secondPageLines]));
  return uploadFile(
    client,
    user,
    { ...owner, id, kind: 'document', fileName: `${title}.pdf` },
    content,
  );
}
