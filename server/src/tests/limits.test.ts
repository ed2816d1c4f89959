import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  createTestJpeg,
  createTestPdf,
  sendUpload,
} from '../../../dev/testing/server/attachmentBuilders';
import {
  buildRawWorkbook,
  buildRegisterCsv,
  sendImport,
} from '../../../dev/testing/server/importBuilders';
import { buildProjectInput, createTestProject } from '../../../dev/testing/server/projectBuilders';
import { TestDeployment } from '../../../dev/testing/server/TestDeployment';
import { prepareUpdateInput } from '../../../dev/testing/server/updateBuilders';

describe('input limits with a 512 MB heap', () => {
  let deployment;
  let admin;
  let project;

  const getOutcome = ({ status, body }) => (status < 300 ? 'accepted' : body.code);
  const uploadFile = async (kind, content) =>
    getOutcome(await sendUpload(admin, { updateId: randomUUID(), kind }, content));
  const createBlankImage = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'gray' } });

  beforeAll(async () => {
    deployment = await TestDeployment.createDeployment();
    admin = await deployment.createAdmin((await deployment.startServer()).api);
    project = await createTestProject(admin, { assignedOfficerIds: [admin.id] });
  });

  afterAll(() => deployment.removeDeployment());

  test.each([
    ['name', 1000, 'accepted'],
    ['name', 1001, 'validation_failed'],
    ['code', 64, 'accepted'],
    ['code', 65, 'validation_failed'],
  ])('a project %s of %i Devanagari characters is %s', async (field, length, expected) => {
    const input = buildProjectInput({ [field]: 'क'.repeat(length) });

    expect(getOutcome(await admin.api.post('/projects', input))).toBe(expected);
  });

  test.each([
    ['999999999999.99', 'accepted'],
    ['1000000000000', 'validation_failed'],
  ])('the amount %s is %s', async (sanctionedCost, expected) => {
    expect(
      getOutcome(await admin.api.post('/projects', buildProjectInput({ sanctionedCost }))),
    ).toBe(expected);
  });

  test.each([
    ['remarks of 1,000 characters', 'accepted', { remarks: ` ${'r'.repeat(1000)} ` }],
    ['remarks of 1,001 characters', 'validation_failed', { remarks: 'r'.repeat(1001) }],
    [
      '10 photos and 5 documents',
      'accepted',
      { photos: Array(10).fill({}), documents: Array(5).fill({}) },
    ],
    ['11 photos', 'validation_failed', { photos: Array(11).fill({}) }],
    ['6 documents', 'validation_failed', { documents: Array(6).fill({}) }],
  ])('an update with %s is %s', async (_name, expected, overrides) => {
    const input = await prepareUpdateInput(admin, project, overrides);

    expect(getOutcome(await admin.api.post('/updates', input))).toBe(expected);
  });

  test('a returnReason of 1,001 characters is validation_failed', async () => {
    const response = await admin.api.post(`/updates/${randomUUID()}/return`, {
      returnReason: 'r'.repeat(1001),
    });

    expect(getOutcome(response)).toBe('validation_failed');
  });

  describe.each([
    [10_485_760, 'accepted'],
    [10_485_761, 'file_too_large'],
  ])('at %i bytes', (sizeBytes, expected) => {
    test(`a document is ${expected}`, async () => {
      expect(await uploadFile('document', createTestPdf(sizeBytes))).toBe(expected);
    });

    test(`a photo is ${expected}`, async () => {
      expect(await uploadFile('photo', Buffer.concat([await createTestJpeg()], sizeBytes))).toBe(
        expected,
      );
    });
  });

  test.each(['photo', 'document'])('a PNG sent as a %s is unsupported_file_type', async kind => {
    expect(await uploadFile(kind, await createBlankImage(8, 8).png().toBuffer())).toBe(
      'unsupported_file_type',
    );
  });

  test.each([
    [5000, 'accepted'],
    [5001, 'file_too_large'],
  ])('a photo of 10,000 by %i pixels is %s', async (height, expected) => {
    const content = await createBlankImage(10_000, height)
      .jpeg({ optimiseCoding: false })
      .toBuffer();

    expect(await uploadFile('photo', content)).toBe(expected);
  });

  test('16 parallel documents of 10 MB are accepted', async () => {
    const content = createTestPdf(10_485_760);

    const outcomes = await Promise.all(range(16).map(() => uploadFile('document', content)));

    expect(new Set(outcomes)).toEqual(new Set(['accepted']));
  });

  test.each([
    [20_000, 'accepted'],
    [20_001, 'file_too_large'],
    [80_000, 'file_too_large'],
  ])('an imported file of %i rows is %s', async (rowCount, expected) => {
    expect(getOutcome(await sendImport(admin, buildRegisterCsv(rowCount)))).toBe(expected);
  });

  test('an imported file of 10,485,761 bytes is file_too_large', async () => {
    const content = buildRegisterCsv().padEnd(10_485_761);

    expect(getOutcome(await sendImport(admin, content))).toBe('file_too_large');
  });

  test('a workbook that expands beyond 64 MB is file_expansion_too_large', async () => {
    const { body } = await sendImport(admin, buildRawWorkbook(' '.repeat(67_108_864)));

    expect(body.rule).toBe('file_expansion_too_large');
  });

  test('a workbook with a value in the last cell of its grid is file_too_many_rows', async () => {
    const workbook = buildRawWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');

    expect((await sendImport(admin, workbook)).body.rule).toBe('file_too_many_rows');
  });

  test('a JSON body above 1 MB is body_too_large', async () => {
    const input = buildProjectInput({ name: 'n'.repeat(1_048_576) });

    expect(getOutcome(await admin.api.post('/projects', input))).toBe('body_too_large');
  });

  test('a JSON body with 300,000 invalid list items is validation_failed', async () => {
    const input = buildProjectInput({ milestones: Array(300_000).fill({}) });

    expect(getOutcome(await admin.api.post('/projects', input))).toBe('validation_failed');
  });

  test('a query with 500 ids is accepted', async () => {
    const ids = range(500).map(() => randomUUID());

    expect(getOutcome(await admin.api.get(`/projects?ids=${ids.join(',')}`))).toBe('accepted');
  });

  test.each([
    [500, 'accepted'],
    [501, 'validation_failed'],
  ])('a page size of %i is %s', async (limit, expected) => {
    expect(getOutcome(await admin.api.get(`/projects?limit=${limit}`))).toBe(expected);
  });
});
