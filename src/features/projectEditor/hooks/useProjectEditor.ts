import { canAdminister, hasErrorCode, type Project } from '@kosmark/domain';
import { useRecordMutation, useToday, type RecordMutation } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import {
  setServerFieldError,
  useDiscardConfirmation,
  useToast,
  useZodForm,
} from '../../../shared/ui';
import { useProject, useWriteRefusal } from '../../projects';
import { createProjectFormSchema, type ProjectForm } from '../application/projectForm';
import { createInitialValues, createProjectRequest } from '../application/projectFormValues';
import { PROJECT_COLLECTION } from '../infrastructure/projectEditorApi';

interface ProjectEditorViewModel {
  form: ProjectForm;
  mutation: RecordMutation<Project>;
  refusalMessage: string | null;
  submitForm: () => void;
}

export function useProjectEditor(
  projects: Project[],
  editedProject: Project | undefined,
): ProjectEditorViewModel {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const today = useToday();
  const refusalMessage = useWriteRefusal(useProject(editedProject?.id), canAdminister);
  const form = useZodForm(
    createProjectFormSchema(editedProject, today),
    createInitialValues(editedProject, today),
  );
  const { skipConfirmation } = useDiscardConfirmation(form.formState.isDirty);

  const mutation = useRecordMutation({
    collection: PROJECT_COLLECTION,
    projectId: editedProject?.id,
    editedRecord: editedProject,
    records: projects,
    onSuccess: project => {
      showToast('Project saved');
      skipConfirmation();
      // For a new project no detail is open, so `popTo` replaces the editor with one.
      navigation.popTo('ProjectDetail', { projectId: project.id });
    },
    onError: error => {
      if (hasErrorCode(error, 'duplicate_code')) {
        setServerFieldError(form, 'code', error);
      }
    },
  });
  const saveProject = form.handleSubmit(values => mutation.runAction(createProjectRequest(values)));

  return { form, mutation, refusalMessage, submitForm: () => void saveProject() };
}
