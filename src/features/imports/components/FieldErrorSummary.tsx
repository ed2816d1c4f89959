import { importFieldSchema } from '@kosmark/domain';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Text } from '../../../shared/ui';
import type { ImportForm } from '../application/importForm';
import { FIELD_LABELS } from '../application/importMessages';

interface FieldErrorSummaryProps {
  form: ImportForm;
  groups: ('columns' | 'units' | 'defaults')[];
}

/** Names the invalid fields of a step, because they can be scrolled out of view. */
export function FieldErrorSummary({ form, groups }: FieldErrorSummaryProps): ReactElement | null {
  const { errors } = useFormState({ control: form.control });
  const labels = importFieldSchema.options
    .filter(field => groups.some(group => errors[group]?.[field]))
    .map(field => FIELD_LABELS[field]);
  return labels.length > 0 ? (
    <Text size="label" weight="medium" color="danger" className="text-center">
      Check: {labels.join(', ')}
    </Text>
  ) : null;
}
