export { CommentComposer } from './components/CommentComposer';
export { CommentThread } from './components/CommentThread';
export { useCanComment } from './hooks/useCanComment';
export { createCommentsQuery } from './infrastructure/commentApi';
