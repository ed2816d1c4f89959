import {
  markNotificationsReadSchema,
  notificationPageSchema,
  pageQuerySchema,
} from '@kosmark/domain';
import type { Router } from '../../shared/http/routing';
import { listNotifications } from './application/listNotifications';
import { markNotificationsRead } from './application/markNotificationsRead';

export function registerNotificationRoutes(router: Router): void {
  router.get(
    '/notifications',
    {
      schema: {
        summary: "List the caller's notifications, newest first",
        querystring: pageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    request => listNotifications(request.callerContext, request.query),
  );

  router.post(
    '/notifications/read',
    { schema: { summary: 'Mark notifications as read', body: markNotificationsReadSchema } },
    async (request, reply) => {
      await markNotificationsRead(request.callerContext, request.body.ids);
      return reply.status(204).send();
    },
  );
}
