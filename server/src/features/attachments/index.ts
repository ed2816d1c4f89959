export type {
  AttachmentLink,
  AttachmentStore,
  PhotoUse,
  StoredAttachment,
} from './application/AttachmentStore';
export { getThumbnailKey } from './application/attachmentFiles';
export { removeAbandonedUploads } from './application/removeAbandonedUploads';
export { createPostgresAttachmentStore } from './infrastructure/createPostgresAttachmentStore';
export { registerAttachmentRoutes } from './routes';
