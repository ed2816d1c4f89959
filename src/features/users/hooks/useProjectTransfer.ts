import { transferProjectsSchema, type Project, type TransferProjectsInput } from '@kosmark/domain';
import { difference, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useApiMutation, type AsyncAction, type ListState } from '../../../shared/hooks';
import { formatCount, useFormExit, useZodForm, type ZodForm } from '../../../shared/ui';
import { useOpenProjects } from './useOpenProjects';

const recipientSchema = transferProjectsSchema.pick({ toUserId: true });

interface ProjectTransferViewModel {
  form: ZodForm<typeof recipientSchema>;
  mutation: AsyncAction<TransferProjectsInput>;
  projects: ListState<Project>;
  selectedIds: string[];
  isAllSelected: boolean;
  toggleProject: (projectId: string) => void;
  toggleAll: () => void;
  submitForm: () => void;
}

export function useProjectTransfer(userId: string): ProjectTransferViewModel {
  const projects = useOpenProjects(userId);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const projectIds = projects.items.map(project => project.id);
  const selectedIds = difference(projectIds, excludedIds);
  const isAllSelected = selectedIds.length === projectIds.length;

  const form = useZodForm(recipientSchema, { toUserId: '' });
  const closeForm = useFormExit(form.formState.isDirty || !isAllSelected);
  const mutation = useApiMutation({
    sendRequest: (api, input: TransferProjectsInput) =>
      api.sendCommand('POST', `/users/${userId}/transfer-projects`, input),
    change: selectedIds.map(id => ({ entity: 'project', id })),
    onSuccess: (_result, input) =>
      closeForm(`${formatCount(input.projectIds.length, 'project')} transferred`),
  });

  return {
    form,
    mutation,
    projects,
    selectedIds,
    isAllSelected,
    toggleProject: projectId => setExcludedIds(xor(excludedIds, [projectId])),
    toggleAll: () => setExcludedIds(isAllSelected ? projectIds : []),
    submitForm: () =>
      void form.handleSubmit(({ toUserId }) =>
        mutation.runAction({ toUserId, projectIds: selectedIds }),
      )(),
  };
}
