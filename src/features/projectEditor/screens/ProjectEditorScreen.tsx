import { formatRupees, WORK_TYPE_LABELS, type Project } from '@kosmark/domain';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import {
  AmountField,
  ConflictNotice,
  createOptions,
  DateField,
  IconTile,
  RecordFormLoader,
  ScrollBody,
  SectionHeader,
  SelectField,
  StackScreen,
  SubmitFooter,
  TextField,
} from '../../../shared/ui';
import { useProjects, WORK_TYPE_ICONS } from '../../projects';
import { LocationFields } from '../components/LocationFields';
import { MilestoneFields } from '../components/MilestoneFields';
import { OfficerField } from '../components/OfficerField';
import { SuggestionField } from '../components/SuggestionField';
import { CostChangeFields, TargetDateChangeFields } from '../components/TermChangeFields';
import { useProjectEditor } from '../hooks/useProjectEditor';

const WORK_TYPE_OPTIONS = createOptions(WORK_TYPE_LABELS).map(option => ({
  ...option,
  leading: <IconTile icon={WORK_TYPE_ICONS[option.value]} tone="info" />,
}));

function ProjectEditor({
  projects,
  editedProject,
}: {
  projects: Project[];
  editedProject: Project | undefined;
}): ReactElement {
  const { form, mutation, refusalMessage, submitForm } = useProjectEditor(projects, editedProject);
  const conflict = mutation.conflictingRecord;
  return (
    <StackScreen
      isForm
      title={editedProject ? 'Edit project' : 'New project'}
      footer={
        <SubmitFooter
          label="Save project"
          mutation={mutation}
          fieldErrors={form.formState.errors}
          refusalMessage={refusalMessage}
          onPress={submitForm}
        />
      }
    >
      <ScrollBody>
        {conflict && (
          <ConflictNotice
            description={`${conflict.code}, ${conflict.name}, for ${formatRupees(conflict.sanctionedCost)}`}
          />
        )}
        <TextField
          form={form}
          name="code"
          label="Code"
          placeholder="Work or job number"
          autoCapitalize="characters"
          autoCorrect={false}
          nextField="name"
        />
        <TextField
          form={form}
          name="name"
          label="Name of work"
          placeholder="As in the sanction order"
          multiline
          nextField="scheme"
        />
        <SelectField form={form} name="workType" label="Work type" options={WORK_TYPE_OPTIONS} />
        <SuggestionField
          form={form}
          name="scheme"
          label="Scheme"
          nextField="contractor"
          projects={projects}
        />
        <SuggestionField
          form={form}
          name="contractor"
          label="Contractor (optional)"
          nextField="sanctionedCost"
          projects={projects}
        />
        <OfficerField form={form} />

        <SectionHeader title="Cost and dates" />
        <AmountField form={form} name="sanctionedCost" label="Sanctioned cost" />
        {editedProject && <CostChangeFields form={form} project={editedProject} />}
        <DateField form={form} name="startDate" label="Start date" />
        <DateField form={form} name="targetDate" label="Target date" />
        {editedProject && <TargetDateChangeFields form={form} project={editedProject} />}

        <SectionHeader title="Location" />
        <LocationFields form={form} />

        <SectionHeader title="Milestones (optional)" />
        <MilestoneFields form={form} />
      </ScrollBody>
    </StackScreen>
  );
}

export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>): ReactElement {
  const projects = useProjects();
  return (
    <RecordFormLoader title="Project" list={projects} recordId={route.params.projectId}>
      {editedProject => <ProjectEditor projects={projects.items} editedProject={editedProject} />}
    </RecordFormLoader>
  );
}
