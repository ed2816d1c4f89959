import { PROJECT_STATUS_LABELS } from '@kosmark/domain';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation';
import {
  DataList,
  EmptyState,
  formatCount,
  SectionHeader,
  SelectField,
  StackScreen,
  SubmitFooter,
} from '../../../shared/ui';
import { createUserOption } from '../components/createUserOption';
import { ProjectCheckbox } from '../components/ProjectCheckbox';
import { useProjectTransfer } from '../hooks/useProjectTransfer';

export function TransferProjectsScreen({ route }: ScreenProps<'TransferProjects'>): ReactElement {
  const {
    form,
    mutation,
    officerName,
    recipients,
    projects,
    selectedIds,
    isAllSelected,
    toggleProject,
    toggleAllProjects,
    submitForm,
  } = useProjectTransfer(route.params.userId);
  const header = (
    <View className="gap-3">
      <SelectField
        form={form}
        name="toUserId"
        label="Transfer to"
        placeholder="Choose an officer"
        options={recipients.map(createUserOption)}
      />
      <SectionHeader
        title={`From ${officerName}`}
        action={{
          label: isAllSelected ? 'Select none' : 'Select all',
          onPress: toggleAllProjects,
        }}
      />
    </View>
  );

  return (
    <StackScreen
      isForm
      title="Transfer projects"
      footer={
        selectedIds.length > 0 && (
          <SubmitFooter
            label={`Transfer ${formatCount(selectedIds.length, 'project')}`}
            mutation={mutation}
            fieldErrors={form.formState.errors}
            onPress={submitForm}
          />
        )
      }
    >
      <DataList
        list={projects}
        subject="the projects"
        header={projects.items.length > 0 ? header : null}
        renderItem={project => (
          <ProjectCheckbox
            project={project}
            detail={PROJECT_STATUS_LABELS[project.status]}
            isSelected={selectedIds.includes(project.id)}
            onPress={() => toggleProject(project.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={FolderOpen}
            title="Nothing to transfer"
            message={`No open project is assigned to ${officerName}.`}
          />
        }
      />
    </StackScreen>
  );
}
