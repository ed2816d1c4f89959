import {
  getStatusAfterTransition,
  isProjectClosed,
  stallProjectSchema,
  STATUS_TRANSITIONS,
  type Project,
  type StatusTransition,
} from '@kosmark/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../../shared/navigation';
import { IconButton, MenuButton, useZodForm, type MenuItem } from '../../../shared/ui';
import { StatusSheet, TRANSITION_WORDING } from './StatusSheet';

/** The administrator's buttons in the header of the project detail. */
export function ProjectAdminActions({ project }: { project: Project }): ReactElement {
  const navigation = useAppNavigation();
  const stallForm = useZodForm(stallProjectSchema, { remarks: '' });
  const [selectedTransition, setSelectedTransition] = useState<StatusTransition | null>(null);
  const allowedTransitions = STATUS_TRANSITIONS.filter(transition =>
    getStatusAfterTransition(project, transition),
  );
  const menuItems: MenuItem[] = [
    ...allowedTransitions.map(transition => ({
      ...TRANSITION_WORDING[transition],
      onPress: () => setSelectedTransition(transition),
    })),
    {
      label: 'Audit log',
      description: 'Every change to this project.',
      icon: ScrollText,
      tone: 'info',
      onPress: () => navigation.navigate('AuditLog', { projectId: project.id }),
    },
  ];
  return (
    <>
      {!isProjectClosed(project) && (
        <IconButton
          icon={Pencil}
          label="Edit project"
          onPress={() => navigation.navigate('ProjectEditor', { projectId: project.id })}
        />
      )}
      <MenuButton title="Project actions" items={menuItems} />
      {selectedTransition && (
        <StatusSheet
          project={project}
          transition={selectedTransition}
          stallForm={stallForm}
          onClose={() => setSelectedTransition(null)}
        />
      )}
    </>
  );
}
