import { z } from 'zod';
import { createPageSchema, MAX_PAGE_SIZE } from '../api/pagination';
import { idListSchema, timestampSchema } from '../validation/fields';

const notificationKindSchema = z.enum([
  'update_submitted',
  'update_approved',
  'update_returned',
  'comment_added',
  'hindrance_added',
  'project_assigned',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const notificationSchema = z.object({
  id: z.string(),
  kind: notificationKindSchema,
  actorName: z.string(),
  projectId: z.string(),
  projectCode: z.string(),
  projectName: z.string(),
  /** Set for the kinds that concern an update or its comments. */
  updateId: z.string().nullable(),
  /** The remarks, return reason or comment that caused the notification. */
  excerpt: z.string().nullable(),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type UserNotification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.number(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

/** Without `ids`, every notification of the caller is marked. */
export const markNotificationsReadSchema = z.object({
  ids: idListSchema.max(MAX_PAGE_SIZE).optional(),
});
