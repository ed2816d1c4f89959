import { listFieldChanges } from '../application/auditFields';

describe('listFieldChanges', () => {
  test('replaces officer ids with names', () => {
    const entry = {
      previousValues: { assignedOfficerIds: [] },
      newValues: { assignedOfficerIds: ['officer-id'] },
    };

    expect(listFieldChanges(entry, [{ id: 'officer-id', name: 'Anil Patil' }])).toEqual([
      { label: 'Officers', previousText: '', newText: 'Anil Patil' },
    ]);
  });

  test('replaces enum values with labels', () => {
    const entry = {
      previousValues: { status: 'not_started' },
      newValues: { status: 'in_progress' },
    };

    expect(listFieldChanges(entry, [])).toEqual([
      { label: 'Project status', previousText: 'Not started', newText: 'In progress' },
    ]);
  });

  test('omits fields that hold only an id', () => {
    expect(
      listFieldChanges({ previousValues: null, newValues: { updateId: 'update-id' } }, []),
    ).toEqual([]);
  });
});
