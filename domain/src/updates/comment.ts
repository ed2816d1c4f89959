import { z } from 'zod';
import { pageQuerySchema } from '../api/pagination';
import { idSchema, remarksSchema, timestampSchema } from '../validation/fields';

export const commentSchema = z.object({
  id: z.string(),
  updateId: z.string(),
  projectId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
});
export type UpdateComment = z.infer<typeof commentSchema>;

export const createCommentSchema = z.object({
  id: idSchema,
  updateId: idSchema,
  text: remarksSchema,
});
export type CreateCommentInput = z.infer<typeof createCommentSchema>;

export const commentListQuerySchema = pageQuerySchema.extend({ updateId: idSchema });
