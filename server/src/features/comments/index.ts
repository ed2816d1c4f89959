export type { CommentStore } from './application/CommentStore';
export { createPostgresCommentStore } from './infrastructure/createPostgresCommentStore';
export { registerCommentRoutes } from './routes';
