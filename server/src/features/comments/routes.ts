import {
  commentListQuerySchema,
  commentSchema,
  createCommentSchema,
  createPageSchema,
} from '@kosmark/domain';
import { sendCreation, type Router } from '../../shared/http/routing';
import { createComment } from './application/createComment';
import { listComments } from './application/listComments';

export function registerCommentRoutes(router: Router): void {
  router.get(
    '/comments',
    {
      schema: {
        summary: "List an update's comments, oldest first",
        querystring: commentListQuerySchema,
        response: { 200: createPageSchema(commentSchema) },
      },
    },
    request => listComments(request.callerContext, request.query),
  );

  router.post(
    '/comments',
    {
      schema: {
        summary: 'Comment on an update',
        body: createCommentSchema,
        response: { '2xx': commentSchema },
      },
    },
    async (request, reply) =>
      sendCreation(reply, await createComment(request.callerContext, request.body)),
  );
}
