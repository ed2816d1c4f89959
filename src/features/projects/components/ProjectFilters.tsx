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
} from '../../../shared/ui';
import { createOfficerOptions } from './createOfficerOptions';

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
  const officerOptions = useMemo(
    () => createOfficerOptions(projects.flatMap(project => project.assignedOfficers)),
    [projects],
  );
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
          selectedValues={filter.officerIds?.filter(id => id !== null)}
          onChange={officerIds => onChange({ ...filter, officerIds })}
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
