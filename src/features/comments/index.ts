export { CommentComposer } from './components/CommentComposer';
export { CommentThread } from './components/CommentThread';
export { createCommentsQuery } from './infrastructure/commentsApi';
