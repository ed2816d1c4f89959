import type { Project } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { OptionRow, RowGroup } from '../../../shared/ui';

interface ProjectCheckboxProps {
  project: Project;
  /** Follows the project's code. */
  detail: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ProjectCheckbox({
  project,
  detail,
  ...rowProps
}: ProjectCheckboxProps): ReactElement {
  return (
    <RowGroup>
      <OptionRow
        role="checkbox"
        label={project.name}
        description={`${project.code} · ${detail}`}
        {...rowProps}
      />
    </RowGroup>
  );
}
