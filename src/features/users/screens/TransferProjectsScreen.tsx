import { PROJECT_STATUS_LABELS } from '@kosmark/domain';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation';
import {
  DataList,
  EmptyState,
  formatCount,
  OptionRow,
  RowGroup,
  SectionHeader,
  SelectField,
  StackScreen,
  SubmitFooter,
} from '../../../shared/ui';
import { createUserOption } from '../components/createUserOption';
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
        header={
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
        }
        renderItem={({ id, name, code, status }) => (
          <RowGroup>
            <OptionRow
              role="checkbox"
              label={name}
              description={`${code} · ${PROJECT_STATUS_LABELS[status]}`}
              isSelected={selectedIds.includes(id)}
              onPress={() => toggleProject(id)}
            />
          </RowGroup>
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
