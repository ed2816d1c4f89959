import { getFinancialYear, isOfficeUser, isProjectClosed, type Project } from '@kosmark/domain';
import { uniq } from 'es-toolkit/array';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useApiList, useCurrentUser } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import {
  Button,
  EmptyState,
  GroupedRow,
  ListPlaceholder,
  type TabContent,
} from '../../../shared/ui';
import { EntryRow } from '../components/EntryRow';
import { FinancialYearHeader } from '../components/FinancialYearHeader';
import { SpendingCard } from '../components/SpendingCard';
import { createEntriesQuery } from '../infrastructure/financeApi';

export function useFinanceTab(project: Project): TabContent {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const entries = useApiList(createEntriesQuery(project.id));
  const canEdit = isOfficeUser(user) && !isProjectClosed(project);
  const startYears = uniq(entries.items.map(entry => getFinancialYear(entry.date)));

  function openForm(entryId?: string): void {
    navigation.navigate('FinancialEntryForm', { projectId: project.id, entryId });
  }

  function renderYearRows(startYear: number): ReactElement[] {
    const yearEntries = entries.items.filter(entry => getFinancialYear(entry.date) === startYear);
    return [
      <FinancialYearHeader key={startYear} startYear={startYear} entries={yearEntries} />,
      ...yearEntries.map((entry, index) => (
        <GroupedRow key={entry.id} index={index} rowCount={yearEntries.length}>
          <EntryRow entry={entry} onPress={canEdit ? () => openForm(entry.id) : undefined} />
        </GroupedRow>
      )),
    ];
  }

  const placeholder = (
    <ListPlaceholder
      key="finance-placeholder"
      list={entries}
      subject="the payments"
      emptyState={
        <EmptyState
          icon={Receipt}
          title="No payments yet"
          message="Bills, advances and deductions appear here once the office records them."
        />
      }
    />
  );

  return {
    rows: [
      <View key="spending" className="pb-3">
        <SpendingCard
          title="Spent"
          spentAmount={project.spentAmount}
          sanctionedCost={project.sanctionedCost}
        />
      </View>,
      ...(startYears.length > 0 ? startYears.flatMap(renderYearRows) : [placeholder]),
    ],
    footer: canEdit ? (
      <Button icon={Plus} label="Add financial entry" onPress={() => openForm()} />
    ) : null,
  };
}
