import {
  getStatusAfterTransition,
  isProjectClosed,
  stallProjectSchema,
  STATUS_TRANSITIONS,
  type Project,
  type StatusTransition,
} from '@kosmark/domain';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { IconButton, IconTile, ListRow, Sheet, useZodForm } from '../../../shared/ui';
import { TransitionForm } from './TransitionForm';
import { TRANSITION_WORDING } from './transitionWording';

interface ActionMenuProps {
  project: Project;
  onSelectTransition: (transition: StatusTransition) => void;
  onOpenAuditLog: () => void;
}

function ActionMenu({
  project,
  onSelectTransition,
  onOpenAuditLog,
}: ActionMenuProps): ReactElement {
  const transitions = STATUS_TRANSITIONS.filter(transition =>
    getStatusAfterTransition(project, transition),
  );
  return (
    <ScrollView>
      {transitions.map(transition => {
        const { label, description, icon, tone } = TRANSITION_WORDING[transition];
        return (
          <ListRow
            key={transition}
            leading={<IconTile icon={icon} tone={tone} />}
            title={label}
            subtitle={description}
            onPress={() => onSelectTransition(transition)}
          />
        );
      })}
      <ListRow
        leading={<IconTile icon={ScrollText} tone="info" />}
        title="Audit log"
        subtitle="Every change to this project."
        onPress={onOpenAuditLog}
      />
    </ScrollView>
  );
}

/** The administrator's buttons in the header of the project detail. */
export function ProjectAdminActions({ project }: { project: Project }): ReactElement {
  const navigation = useAppNavigation();
  const stallForm = useZodForm(stallProjectSchema, { remarks: '' });
  // One sheet shows both steps, because iOS ignores a modal that opens while another is closing.
  const [step, setStep] = useState<'menu' | StatusTransition | null>(null);
  const closeSheet = (): void => setStep(null);

  function openAuditLog(): void {
    closeSheet();
    navigation.navigate('AuditLog', { projectId: project.id });
  }

  return (
    <>
      {!isProjectClosed(project) && (
        <IconButton
          icon={Pencil}
          label="Edit project"
          onPress={() => navigation.navigate('ProjectEditor', { projectId: project.id })}
        />
      )}
      <IconButton icon={EllipsisVertical} label="Project actions" onPress={() => setStep('menu')} />
      {step && (
        <Sheet
          title={
            step === 'menu'
              ? 'Project actions'
              : `${TRANSITION_WORDING[step].verb} ${project.code}?`
          }
          onClose={closeSheet}
        >
          {step === 'menu' ? (
            <ActionMenu
              project={project}
              onSelectTransition={setStep}
              onOpenAuditLog={openAuditLog}
            />
          ) : (
            <TransitionForm
              project={project}
              transition={step}
              stallForm={stallForm}
              onChanged={closeSheet}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
