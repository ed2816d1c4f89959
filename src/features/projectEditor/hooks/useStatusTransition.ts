import { projectSchema, type Project, type StatusTransition } from '@kosmark/domain';
import { useApiMutation, type AsyncAction } from '../../../shared/hooks';
import { useToast } from '../../../shared/ui';

const SUCCESS_MESSAGES: Record<StatusTransition, string> = {
  stall: 'Project marked as stalled',
  resume: 'Project resumed',
  close: 'Project closed',
  reopen: 'Project reopened',
};

export function useStatusTransition(
  { id }: Project,
  transition: StatusTransition,
  onChanged: () => void,
): AsyncAction<{ remarks?: string }> {
  const showToast = useToast();
  return useApiMutation({
    sendRequest: (api, body: { remarks?: string }) =>
      api.post(`/projects/${id}/${transition}`, projectSchema, body),
    change: { entity: 'project', id, projectId: id },
    onSuccess: () => {
      showToast(SUCCESS_MESSAGES[transition]);
      onChanged();
    },
  });
}
