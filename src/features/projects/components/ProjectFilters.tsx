import {
  ATTENTION_FLAG_LABELS,
  getCoordinates,
  PROJECT_STATUS_LABELS,
  WORK_TYPE_LABELS,
  type Project,
  type ProjectFilter,
} from '@kosmark/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  createOptions,
  FilterBar,
  FilterChip,
  OptionFilter,
  SearchField,
  type Option,
} from '../../../shared/ui';
import { createOfficerOptions } from './createOfficerOptions';

const NO_OFFICER_OPTION = { value: 'none', label: 'No officer' };

function listOfficerOptions(projects: Project[]): Option<string>[] {
  const options = createOfficerOptions(projects.flatMap(project => project.assignedOfficers));
  const hasUnassignedProject = projects.some(project => project.assignedOfficers.length === 0);
  return hasUnassignedProject ? [NO_OFFICER_OPTION, ...options] : options;
}

/** In `ProjectFilter.officerIds`, null selects the projects without an officer. */
function parseOfficerId(optionValue: string): string | null {
  return optionValue === NO_OFFICER_OPTION.value ? null : optionValue;
}

interface ProjectFiltersProps {
  /** The unfiltered projects, which determine the choices. */
  projects: Project[];
  filter: ProjectFilter;
  onChange: (filter: ProjectFilter) => void;
  /** Shown beside the search field. */
  trailing?: ReactNode;
}

export function ProjectFilters({
  projects,
  filter,
  onChange,
  trailing,
}: ProjectFiltersProps): ReactElement {
  const officerOptions = useMemo(() => listOfficerOptions(projects), [projects]);
  const hasUnlocatedProject = useMemo(() => !projects.every(getCoordinates), [projects]);
  const { isLocationMissing = false } = filter;
  return (
    <>
      <View className="flex-row gap-2 px-4">
        <View className="flex-1">
          <SearchField
            placeholder="Search by name or code"
            value={filter.searchText ?? ''}
            onChangeText={searchText => onChange({ ...filter, searchText })}
          />
        </View>
        {trailing}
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
          selectedValues={filter.officerIds?.map(id => id ?? NO_OFFICER_OPTION.value)}
          onChange={values => onChange({ ...filter, officerIds: values.map(parseOfficerId) })}
        />
        <OptionFilter
          label="Attention"
          options={createOptions(ATTENTION_FLAG_LABELS)}
          selectedValues={filter.attentionFlags}
          onChange={attentionFlags => onChange({ ...filter, attentionFlags })}
        />
        {(hasUnlocatedProject || isLocationMissing) && (
          <FilterChip
            label="Location not set"
            isActive={isLocationMissing}
            onPress={() => onChange({ ...filter, isLocationMissing: !isLocationMissing })}
          />
        )}
      </FilterBar>
    </>
  );
}
