import type { AuditedEntity, AuditEntry } from '@kosmark/domain';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import {
  createOptions,
  DataList,
  FilterBar,
  NoMatchesState,
  ProjectCaption,
  SingleOptionFilter,
  StackScreen,
  SyncBanner,
} from '../../../shared/ui';
import { useProject } from '../../projects';
import { createUserOption, useUsers } from '../../users';
import { AuditCard } from '../components/AuditCard';
import { AuditEntrySheet } from '../components/AuditEntrySheet';
import { useAuditLog } from '../hooks/useAuditLog';

const ENTITY_OPTIONS = createOptions<AuditedEntity>({
  project: 'Projects',
  update: 'Progress updates',
  financial_entry: 'Financial entries',
  attachment: 'Documents',
  hindrance: 'Hindrances',
  comment: 'Comments',
  user: 'Accounts and sign-ins',
});

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>): ReactElement {
  const { projectId } = route.params;
  const { entries, filter, setFilter } = useAuditLog(projectId);
  const project = useProject(projectId);
  const users = useUsers().items;
  const [selectedEntry, setSelectedEntry] = useState<AuditEntry | null>(null);
  return (
    <StackScreen title="Audit log">
      <SyncBanner />
      <FilterBar>
        <SingleOptionFilter
          label="Record"
          unfilteredLabel="All records"
          options={ENTITY_OPTIONS}
          selectedValue={filter.entity}
          onChange={entity => setFilter({ ...filter, entity })}
        />
        <SingleOptionFilter
          label="User"
          unfilteredLabel="All users"
          options={users.map(createUserOption)}
          selectedValue={filter.userId}
          onChange={userId => setFilter({ ...filter, userId })}
        />
      </FilterBar>
      <DataList
        list={entries}
        subject="the audit log"
        scrollResetKey={JSON.stringify(filter)}
        header={project && <ProjectCaption project={project} />}
        renderItem={entry => (
          <AuditCard entry={entry} users={users} onPress={() => setSelectedEntry(entry)} />
        )}
        emptyState={<NoMatchesState subject="entries" onClearFilters={() => setFilter({})} />}
      />
      {selectedEntry && (
        <AuditEntrySheet
          entry={selectedEntry}
          users={users}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </StackScreen>
  );
}
