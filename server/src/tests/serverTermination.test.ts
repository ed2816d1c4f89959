import { range } from 'es-toolkit';
import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import {
  buildUploadForm,
  createTestPdf,
  sendUpload,
} from '../../../dev/testing/server/attachmentBuilders';
import { createTestProject } from '../../../dev/testing/server/projectBuilders';
import { signInTestUser } from '../../../dev/testing/server/startTestServer';
import { TestDeployment } from '../../../dev/testing/server/TestDeployment';
import { openAuthenticatedSocket } from '../../../dev/testing/server/TestSocket';

const FILE_SIZE_BYTES = 1_000_000;

let deployment;

beforeAll(async () => {
  deployment = await TestDeployment.createDeployment();
});

afterAll(() => deployment.removeDeployment());

async function startServerWithProject() {
  const { api, serverProcess } = await deployment.startServer();
  const admin = await deployment.createAdmin(api);
  return { serverProcess, admin, project: await createTestProject(admin) };
}

function createUpload(project) {
  return {
    fields: { id: randomUUID(), projectId: project.id, kind: 'document' },
    content: createTestPdf(FILE_SIZE_BYTES),
  };
}

/** Sends half of the body. The returned function sends the rest and resolves the status. */
async function startPartialUpload({ api }, { fields, content }) {
  const form = new Response(buildUploadForm(fields, content));
  const body = Buffer.from(await form.arrayBuffer());
  const request = createRequest(`${api.baseUrl}/attachments`, {
    method: 'POST',
    // Like a proxy, this agent never closes an idle connection.
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${api.accessToken}`,
      'content-type': form.headers.get('content-type'),
      expect: '100-continue',
    },
  });
  const status = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    () => null,
  );
  await once(request, 'continue');
  request.write(body.subarray(0, FILE_SIZE_BYTES / 2));
  return () => {
    request.end(body.subarray(FILE_SIZE_BYTES / 2));
    return status;
  };
}

describe('SIGTERM during an upload and with an open WebSocket', () => {
  let uploadStatus;
  let exitCode;

  beforeAll(async () => {
    const { serverProcess, admin, project } = await startServerWithProject();
    await openAuthenticatedSocket(admin.api);
    const finishUpload = await startPartialUpload(admin, createUpload(project));

    serverProcess.sendSignal('SIGTERM');
    await serverProcess.waitForOutput(/Shutting down/);
    uploadStatus = await finishUpload();
    exitCode = await serverProcess.exitCode;
  });

  test('completes the upload', () => {
    expect(uploadStatus).toBe(201);
  });

  test('exits with status 0', () => {
    expect(exitCode).toBe(0);
  });
});

describe('a restart after SIGKILL during uploads', () => {
  const acknowledgedUploads = [];
  let uploads;
  let partialUpload;
  let projectId;
  let restartedAdmin;

  async function downloadHashesById() {
    const { body } = await restartedAdmin.api.get(`/projects/${projectId}/documents`);
    const hashesById = {};
    for (const { id, remoteKey } of body.items) {
      hashesById[id] = hash(
        'sha256',
        (await restartedAdmin.api.get(`/attachments/${remoteKey}`)).body,
      );
    }
    return hashesById;
  }

  const calculateHashesById = sentUploads =>
    Object.fromEntries(
      sentUploads.map(({ fields, content }) => [fields.id, hash('sha256', content)]),
    );

  beforeAll(async () => {
    const { serverProcess, admin, project } = await startServerWithProject();
    projectId = project.id;
    uploads = range(24).map(() => createUpload(project));
    partialUpload = createUpload(project);
    await startPartialUpload(admin, partialUpload);

    await Promise.allSettled(
      uploads.map(async upload => {
        if ((await sendUpload(admin, upload.fields, upload.content)).status === 201) {
          acknowledgedUploads.push(upload);
        }
        if (acknowledgedUploads.length === 5) {
          serverProcess.sendSignal('SIGKILL');
        }
      }),
    );
    await serverProcess.exitCode;
    restartedAdmin = await signInTestUser((await deployment.startServer()).api, admin);
  });

  test('serves every acknowledged file unchanged', async () => {
    expect(await downloadHashesById()).toMatchObject(calculateHashesById(acknowledgedUploads));
  });

  test('has no record of a partly received file', async () => {
    expect(await downloadHashesById()).not.toHaveProperty(partialUpload.fields.id);
  });

  test('stores each file exactly once when all uploads are replayed', async () => {
    await Promise.all(
      uploads.map(({ fields, content }) => sendUpload(restartedAdmin, fields, content)),
    );

    expect(await downloadHashesById()).toEqual(calculateHashesById(uploads));
  });
});
