import type { CreateFinancialEntryInput } from '@kosmark/domain';
import { screen } from '@testing-library/react-native';
import { createRecordingDevice } from '../../../../dev/testing/app/createRecordingDevice';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import {
  enterText,
  openProject,
  pressButton,
  selectOption,
} from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';
import { createTestEntry } from '../../../../dev/testing/server/financeBuilders';
import { listItems } from '../../../../dev/testing/server/recordReaders';

async function openFinanceTab(entryOverrides: Partial<CreateFinancialEntryInput>[] = []) {
  const { server, admin, reviewer, project } = await startAppDivision();
  const entries = await Promise.all(
    entryOverrides.map(overrides => createTestEntry(reviewer, project, overrides)),
  );
  const { device, dropNextResponse } = createRecordingDevice();
  await renderApp(server, { user: reviewer, device });
  await openProject(project.code, 'Finance');
  const listStoredEntries = () => listItems(reviewer, `/financial-entries?projectId=${project.id}`);
  return { admin, device, dropNextResponse, entries, listStoredEntries };
}

async function fillNewEntry(amount: string, refNo = 'RA-2') {
  await pressButton('Add financial entry');
  await enterText('Amount', amount);
  await enterText('Reference number', refNo);
}

describe('the Finance tab', () => {
  test('separates financial years at 1 April', async () => {
    await openFinanceTab([{ date: '2026-03-31' }, { date: '2026-04-01' }]);

    expect(await screen.findByText('Payments · 2025–26')).toBeVisible();
    expect(screen.getByText('Payments · 2026–27')).toBeVisible();
  });

  test('states an excess of one paisa', async () => {
    await openFinanceTab([{ amount: '10000000.01' }]);

    expect(await screen.findByText('₹0.01 more than the sanctioned cost.')).toBeVisible();
  });

  test('caps the percentage at 100', async () => {
    await openFinanceTab([{ amount: '12000000' }]);

    expect(await screen.findByText('100.00%')).toBeVisible();
  });
});

describe('the entry form', () => {
  test('stores an amount typed with the rupee sign and Indian grouping', async () => {
    const { listStoredEntries } = await openFinanceTab();
    await fillNewEntry('₹ 30,00,000.50');

    await pressButton('Save entry');
    await screen.findByText('Running bill saved');

    expect(await listStoredEntries()).toMatchObject([{ amount: '3000000.50' }]);
  });

  test('echoes the amount in lakh', async () => {
    await openFinanceTab();

    await fillNewEntry('3000000');

    expect(await screen.findByText('₹30 lakh')).toBeVisible();
  });

  test('previews the resulting percentage', async () => {
    await openFinanceTab([{ amount: '3000000' }]);

    await fillNewEntry('1250000');

    expect(await screen.findByText('42.50%')).toBeVisible();
  });

  test('rejects an amount with three decimals', async () => {
    await openFinanceTab();
    await fillNewEntry('100.505');

    await pressButton('Save entry');

    expect(await screen.findByText(/with at most two decimals/)).toBeVisible();
  });

  test('asks for confirmation of a repeated reference number', async () => {
    await openFinanceTab([{ refNo: 'RA-1' }]);
    await fillNewEntry('500', 'ra-1');

    await pressButton('Save entry');

    expect(await screen.findByText(/has the same reference number/)).toBeVisible();
  });

  test('asks for confirmation of a negative spent amount', async () => {
    await openFinanceTab();
    await fillNewEntry('500');
    await selectOption('Type', 'Deduction');

    await pressButton('Save entry');

    expect(await screen.findByText(/making the amount spent −₹500/)).toBeVisible();
  });

  test('says that saving needs a connection while offline', async () => {
    const { device } = await openFinanceTab();
    await fillNewEntry('500');

    device.connectivity.setOnline(false);

    expect(await screen.findByText(/You are offline. Connect to save/)).toBeVisible();
  });

  test('keeps its input while offline', async () => {
    const { device } = await openFinanceTab();
    await fillNewEntry('500');

    device.connectivity.setOnline(false);

    await screen.findByText(/You are offline. Connect to save/);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
  });

  test('asks before discarding input', async () => {
    await openFinanceTab();
    await fillNewEntry('500');

    await pressButton('Close form');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  test('stores one entry when Save is repeated after a lost response', async () => {
    const { dropNextResponse, listStoredEntries } = await openFinanceTab();
    await fillNewEntry('500');
    dropNextResponse('/financial-entries');
    await pressButton('Save entry');
    await screen.findByText(/The server could not be reached/);

    await pressButton('Save entry');
    await screen.findByText('Running bill saved');

    expect(await listStoredEntries()).toHaveLength(1);
  });

  test('shows the stored entry when other content is saved after a lost response', async () => {
    const { dropNextResponse } = await openFinanceTab();
    await fillNewEntry('500');
    dropNextResponse('/financial-entries');
    await pressButton('Save entry');
    await screen.findByText(/The server could not be reached/);

    await enterText('Amount', '600');
    await pressButton('Save entry');

    expect(await screen.findByText(/Running bill RA-2 of ₹500, dated/)).toBeVisible();
  });

  test('preserves a concurrent edit of another field', async () => {
    const { admin, entries, listStoredEntries } = await openFinanceTab([{ refNo: 'RA-1' }]);
    await pressButton(/RA-1/);
    await enterText('Amount', '700');
    await admin.api.patch(`/financial-entries/${entries[0].id}`, { refNo: 'RA-9' });

    await pressButton('Save entry');
    await screen.findByText('Running bill saved');

    expect(await listStoredEntries()).toMatchObject([{ amount: '700.00', refNo: 'RA-9' }]);
  });

  test('deletes an entry after confirmation', async () => {
    await openFinanceTab([{ refNo: 'RA-1' }]);
    await pressButton(/RA-1/);

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(await screen.findByText('No payments yet')).toBeVisible();
  });
});
