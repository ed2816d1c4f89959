import {
  assignProjectsSchema,
  createPageSchema,
  createProjectSchema,
  editProjectSchema,
  flaggedProjectSchema,
  idParamsSchema,
  progressHistorySchema,
  projectListQuerySchema,
  projectVersionSchema,
  stallProjectSchema,
  transferProjectsSchema,
} from '@kosmark/domain';
import etag from '@fastify/etag';
import { capitalize } from 'es-toolkit';
import { sendCreation, type Router } from '../../shared/http/routing';
import { assignProjects } from './application/assignProjects';
import { changeProjectStatus } from './application/changeProjectStatus';
import { createProject } from './application/createProject';
import { editProject } from './application/editProject';
import { getProgressHistory } from './application/getProgressHistory';
import { readFlaggedProject, listProjects, listProjectVersions } from './application/readProjects';
import { transferProjects } from './application/transferProjects';

const PROJECT_BY_ID_SCHEMA = { params: idParamsSchema, response: { 200: flaggedProjectSchema } };

// A plugin of its own, so that only this route hashes its response.
async function registerVersionsRoute(router: Router): Promise<void> {
  await router.register(etag, { algorithm: 'sha1', weak: true });
  router.get(
    '/projects/versions',
    {
      schema: {
        summary: 'List the version of every readable project',
        response: { 200: createPageSchema(projectVersionSchema) },
      },
    },
    request => listProjectVersions(request.callerContext),
  );
}

export function registerProjectRoutes(router: Router): void {
  void router.register(registerVersionsRoute);

  router.get(
    '/projects',
    {
      schema: {
        summary: 'List projects, most recently changed first',
        querystring: projectListQuerySchema,
        response: { 200: createPageSchema(flaggedProjectSchema) },
      },
    },
    request => listProjects(request.callerContext, request.query),
  );

  router.get(
    '/projects/:id',
    { schema: { summary: 'Read a project', ...PROJECT_BY_ID_SCHEMA } },
    ({ callerContext, params }) =>
      readFlaggedProject(callerContext.stores, callerContext, params.id),
  );

  router.get(
    '/projects/:id/progress-history',
    {
      schema: {
        summary: "Read a project's physical and financial progress over time",
        params: idParamsSchema,
        response: { 200: progressHistorySchema },
      },
    },
    request => getProgressHistory(request.callerContext, request.params.id),
  );

  router.post(
    '/projects',
    {
      schema: {
        summary: 'Create a project',
        body: createProjectSchema,
        response: { '2xx': flaggedProjectSchema },
      },
    },
    async (request, reply) =>
      sendCreation(reply, await createProject(request.callerContext, request.body)),
  );

  router.patch(
    '/projects/:id',
    { schema: { summary: 'Edit a project', ...PROJECT_BY_ID_SCHEMA, body: editProjectSchema } },
    request => editProject(request.callerContext, request.params.id, request.body),
  );

  router.post(
    '/projects/:id/stall',
    { schema: { summary: 'Stall a project', ...PROJECT_BY_ID_SCHEMA, body: stallProjectSchema } },
    request =>
      changeProjectStatus(request.callerContext, request.params.id, 'stall', request.body.remarks),
  );

  for (const transition of ['resume', 'close', 'reopen'] as const) {
    router.post(
      `/projects/:id/${transition}`,
      { schema: { summary: `${capitalize(transition)} a project`, ...PROJECT_BY_ID_SCHEMA } },
      request => changeProjectStatus(request.callerContext, request.params.id, transition, null),
    );
  }

  router.post(
    '/users/:id/assign-projects',
    {
      schema: {
        summary: 'Add a user to the officers of several projects',
        params: idParamsSchema,
        body: assignProjectsSchema,
      },
    },
    async (request, reply) => {
      await assignProjects(request.callerContext, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  router.post(
    '/users/:id/transfer-projects',
    {
      schema: {
        summary: "Transfer an officer's projects to another user",
        params: idParamsSchema,
        body: transferProjectsSchema,
      },
    },
    async (request, reply) => {
      await transferProjects(request.callerContext, request.params.id, request.body);
      return reply.status(204).send();
    },
  );
}
