import type { ProjectSortOrder } from '@kosmark/domain';
import { clsx } from 'clsx';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, SingleOptionSheet, type Option } from '../../../shared/ui';
import type { ProjectSort } from '../hooks/useProjectSort';

const SORT_OPTIONS: Option<ProjectSortOrder>[] = [
  { value: 'last_update', label: 'Last update', description: 'Most recent first' },
  { value: 'target_date', label: 'Target date', description: 'Earliest unfinished work first' },
  { value: 'cost', label: 'Sanctioned cost', description: 'Highest first' },
  { value: 'distance', label: 'Distance', description: 'Nearest to you first' },
];

export function SortButton({ sort }: { sort: ProjectSort }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isActive = sort.sortOrder !== 'last_update';
  return (
    <>
      <Pressable
        role="button"
        aria-label="Sort projects"
        aria-selected={isActive}
        onPress={() => setIsOpen(true)}
        className={clsx(
          'w-[50px] items-center justify-center rounded-xl border active:opacity-70',
          isActive ? 'border-info-fill bg-info-fill' : 'border-border bg-card',
        )}
      >
        <Icon icon={ArrowUpDown} color={isActive ? 'info' : 'foreground'} />
      </Pressable>
      {isOpen && (
        <SingleOptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          selectedValue={sort.sortOrder}
          onSelect={sort.selectSortOrder}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
