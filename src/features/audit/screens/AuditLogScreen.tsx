import type { AuditedEntity } from '@kosmark/domain';
import type { ReactElement } from 'react';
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
import { createUserOption, UsersPlaceholder } from '../../users';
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
  const { entries, project, users, filter, selectedEntry, setFilter, setSelectedEntry } =
    useAuditLog(route.params.projectId);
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
          options={users.items.map(createUserOption)}
          placeholder={users.status === 'ready' ? null : <UsersPlaceholder users={users} />}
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
          <AuditCard entry={entry} users={users.items} onPress={() => setSelectedEntry(entry)} />
        )}
        emptyState={<NoMatchesState subject="entries" onClearFilters={() => setFilter({})} />}
      />
      {selectedEntry && (
        <AuditEntrySheet
          entry={selectedEntry}
          users={users.items}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </StackScreen>
  );
}
