import { WORK_TYPE_LABELS, type Coordinates, type Project } from '@kosmark/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { Icon, RowGroup, SingleOptionSheet, Text } from '../../../shared/ui';
import { formatDistanceFromUser, ProjectCardBody } from '../../projects';
import type { PinSelection } from '../hooks/usePinSelection';

function SiteProjectPicker({ selection }: { selection: PinSelection }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { siteProjects, selectedProject, selectProject } = selection;
  const title = `${siteProjects.length} projects at this location`;
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="min-h-12 flex-row items-center gap-2 px-4 active:bg-muted"
      >
        <Text size="detail" weight="semibold" color="info" className="flex-1">
          {title}
        </Text>
        <Icon icon={ChevronDown} size={18} color="info" />
      </Pressable>
      {isOpen && (
        <SingleOptionSheet
          title={title}
          options={siteProjects.map(({ id, name, code }) => ({
            value: id,
            label: name,
            description: code,
          }))}
          selectedValue={selectedProject?.id ?? null}
          onSelect={selectProject}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface SelectedProjectCardProps {
  project: Project;
  selection: PinSelection;
  position: Coordinates | null;
}

export function SelectedProjectCard({
  project,
  selection,
  position,
}: SelectedProjectCardProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {selection.siteProjects.length > 1 && <SiteProjectPicker selection={selection} />}
      <View>
        <View accessible aria-live="polite" className="gap-2.5 px-4 pt-4">
          <ProjectCardBody project={project} />
        </View>
        <Pressable
          role="button"
          aria-label={`Open ${project.code}`}
          onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
          className="min-h-12 flex-row items-center gap-1 pl-4 pr-3 active:opacity-70"
        >
          <Text size="caption" color="secondary" className="flex-1">
            {formatDistanceFromUser(position, project) ?? WORK_TYPE_LABELS[project.workType]}
          </Text>
          <Text weight="semibold" color="info">
            Open
          </Text>
          <Icon icon={ChevronRight} size={18} color="info" />
        </Pressable>
      </View>
    </RowGroup>
  );
}
