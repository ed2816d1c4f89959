import {
  canBeAssigned,
  transferProjectsSchema,
  type Project,
  type TransferProjectsInput,
  type User,
} from '@kosmark/domain';
import { difference, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useApiMutation, type AsyncAction, type ListState } from '../../../shared/hooks';
import { formatCount, useFormExit, useZodForm, type ZodForm } from '../../../shared/ui';
import { transferProjects } from '../infrastructure/usersApi';
import { useTransferableProjects } from './useTransferableProjects';
import { useUserName, useUsers } from './useUsers';

const recipientSchema = transferProjectsSchema.pick({ toUserId: true });

interface ProjectTransferViewModel {
  form: ZodForm<typeof recipientSchema>;
  mutation: AsyncAction<TransferProjectsInput>;
  officerName: string;
  recipients: User[];
  projects: ListState<Project>;
  selectedIds: string[];
  isAllSelected: boolean;
  toggleProject: (projectId: string) => void;
  toggleAllProjects: () => void;
  submitForm: () => void;
}

export function useProjectTransfer(userId: string): ProjectTransferViewModel {
  const users = useUsers().items;
  const officerName = useUserName(userId);
  const projects = useTransferableProjects(userId);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const projectIds = projects.items.map(project => project.id);
  const selectedIds = difference(projectIds, excludedIds);
  const isAllSelected = selectedIds.length === projectIds.length;

  const form = useZodForm(recipientSchema, { toUserId: '' });
  const closeForm = useFormExit(form.formState.isDirty || !isAllSelected);
  const mutation = useApiMutation({
    sendRequest: (api, input: TransferProjectsInput) => transferProjects(api, userId, input),
    change: selectedIds.map(id => ({ entity: 'project', id })),
    onSuccess: (_result, input) =>
      closeForm(`${formatCount(input.projectIds.length, 'project')} transferred`),
  });

  return {
    form,
    mutation,
    officerName,
    recipients: users.filter(user => user.id !== userId && canBeAssigned(user)),
    projects,
    selectedIds,
    isAllSelected,
    toggleProject: projectId => setExcludedIds(xor(excludedIds, [projectId])),
    toggleAllProjects: () => setExcludedIds(isAllSelected ? projectIds : []),
    submitForm: () =>
      void form.handleSubmit(({ toUserId }) =>
        mutation.runAction({ toUserId, projectIds: selectedIds }),
      )(),
  };
}
