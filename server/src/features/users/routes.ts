import {
  changePasswordSchema,
  createPageSchema,
  createUserSchema,
  editUserSchema,
  idParamsSchema,
  pageQuerySchema,
  resetPasswordSchema,
  userSchema,
} from '@kosmark/domain';
import { createFailureLimiter } from '../../shared/http/createFailureLimiter';
import { sendCreation, type Router } from '../../shared/http/routing';
import { changePassword } from './application/changePassword';
import { createUser } from './application/createUser';
import { editUser } from './application/editUser';
import { listUsers } from './application/listUsers';
import { resetPassword } from './application/resetPassword';

const MAX_PASSWORD_FAILURES_PER_USER = 10;
const USER_RESPONSE_SCHEMA = { response: { 200: userSchema } };
const USER_BY_ID_SCHEMA = { params: idParamsSchema, ...USER_RESPONSE_SCHEMA };

export function registerUserRoutes(router: Router): void {
  const limitFailures = createFailureLimiter(router, {
    max: MAX_PASSWORD_FAILURES_PER_USER,
    keyGenerator: request => request.callerContext.actor.id,
  });

  router.get(
    '/auth/me',
    { schema: { summary: "Read the caller's user", ...USER_RESPONSE_SCHEMA } },
    request => request.callerContext.actor,
  );

  router.post(
    '/auth/password',
    {
      schema: {
        summary: "Change the caller's password and end their other sessions",
        body: changePasswordSchema,
        ...USER_RESPONSE_SCHEMA,
      },
    },
    request => limitFailures(request, () => changePassword(request.callerContext, request.body)),
  );

  router.get(
    '/users',
    {
      schema: {
        summary: 'List users, oldest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(userSchema) },
      },
    },
    request => listUsers(request.callerContext, request.query),
  );

  router.post(
    '/users',
    {
      schema: { summary: 'Create a user', body: createUserSchema, response: { '2xx': userSchema } },
    },
    async (request, reply) =>
      sendCreation(reply, await createUser(request.callerContext, request.body)),
  );

  router.patch(
    '/users/:id',
    {
      schema: {
        summary: 'Edit, disable or re-enable a user',
        ...USER_BY_ID_SCHEMA,
        body: editUserSchema,
      },
    },
    request => editUser(request.callerContext, request.params.id, request.body),
  );

  router.post(
    '/users/:id/password',
    {
      schema: {
        summary: "Reset a user's password and end their sessions",
        ...USER_BY_ID_SCHEMA,
        body: resetPasswordSchema,
      },
    },
    request => resetPassword(request.callerContext, request.params.id, request.body.password),
  );
}
