import { canBeAssigned } from '@kosmark/domain';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field, formatCount, MultipleOptionSheet, PickerButton } from '../../../shared/ui';
import { createUserOption, UsersPlaceholder, useUsers } from '../../users';
import type { ProjectForm } from '../application/projectForm';

const LABEL = 'Assigned officers';

export function OfficerField({ form }: { form: ProjectForm }): ReactElement {
  const users = useUsers();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'assignedOfficerIds',
  });
  const [isOpen, setIsOpen] = useState(false);
  const selectedNames = users.items
    .filter(user => field.value.includes(user.id))
    .map(user => user.name);
  // An officer who was disabled after being assigned stays in the list, to be removed.
  const candidates = users.items.filter(
    user => canBeAssigned(user) || field.value.includes(user.id),
  );
  return (
    <Field
      label={LABEL}
      hint="Only they can add progress updates."
      errorMessage={fieldState.error?.message}
    >
      <PickerButton
        label={LABEL}
        valueText={
          field.value.length > 0
            ? selectedNames.join(', ') || formatCount(field.value.length, 'officer')
            : undefined
        }
        placeholder="Nobody yet"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MultipleOptionSheet
          isSearchable
          title={LABEL}
          options={candidates.map(createUserOption)}
          placeholder={users.status === 'ready' ? null : <UsersPlaceholder users={users} />}
          selectedValues={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
