import { commentSchema, type CreateCommentInput, type UpdateComment } from '@kosmark/domain';
import { createProjectKey, type ApiClient, type ApiQuery } from '../../../shared/infrastructure';

export function createCommentsQuery(
  projectId: string,
  updateId: string,
): ApiQuery<UpdateComment[]> {
  return {
    queryKey: createProjectKey(projectId, 'comments', updateId),
    fetchData: api => api.getAllPages('/comments', commentSchema, { updateId }),
  };
}

export function createComment(api: ApiClient, input: CreateCommentInput): Promise<UpdateComment> {
  return api.post('/comments', commentSchema, input);
}
