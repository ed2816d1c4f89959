import {
  PROJECT_STATUS_LABELS,
  WORK_TYPE_LABELS,
  type Project,
  type ProjectFilter,
} from '@kosmark/domain';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  createOptions,
  FilterBar,
  OptionFilter,
  SearchField,
  type Option,
} from '../../../shared/ui';

function listOfficerOptions(projects: Project[]): Option<string>[] {
  const officers = uniqBy(
    projects.flatMap(project => project.assignedOfficers),
    officer => officer.id,
  );
  return sortBy(officers, ['name']).map(({ id, name }) => ({ value: id, label: name }));
}

interface ProjectFiltersProps {
  /** The unfiltered projects, which supply the officers to choose from. */
  projects: Project[];
  filter: ProjectFilter;
  onChange: (filter: ProjectFilter) => void;
}

export function ProjectFilters({ projects, filter, onChange }: ProjectFiltersProps): ReactElement {
  const officerOptions = useMemo(() => listOfficerOptions(projects), [projects]);
  return (
    <>
      <View className="px-4">
        <SearchField
          placeholder="Search by name or code"
          value={filter.searchText ?? ''}
          onChangeText={searchText => onChange({ ...filter, searchText })}
        />
      </View>
      <FilterBar>
        <OptionFilter
          label="Status"
          options={createOptions(PROJECT_STATUS_LABELS)}
          selectedValues={filter.statuses}
          onChange={statuses => onChange({ ...filter, statuses })}
        />
        <OptionFilter
          label="Work type"
          options={createOptions(WORK_TYPE_LABELS)}
          selectedValues={filter.workTypes}
          onChange={workTypes => onChange({ ...filter, workTypes })}
        />
        <OptionFilter
          label="Officer"
          options={officerOptions}
          selectedValues={filter.officerIds}
          onChange={officerIds => onChange({ ...filter, officerIds })}
        />
      </FilterBar>
    </>
  );
}
