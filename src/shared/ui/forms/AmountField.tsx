import { formatRupeesInUnits, typedAmountSchema, type Amount } from '@kosmark/domain';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** The initial text of an `AmountField` for a stored amount. */
export function formatTypedAmount(amount: Amount): string {
  // Grouping commas would be misplaced, and so refused, once the user adds or removes a digit.
  return amount.replace(/\.00$/, '');
}

/** For a `typedAmountSchema` value. The hint repeats it in lakh or crore, to reveal an extra zero. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { data: amount } = typedAmountSchema.safeParse(
    useWatch({ control: props.form.control, name: props.name }),
  );
  return (
    <TextField
      icon={IndianRupee}
      inputMode="decimal"
      {...props}
      hint={amount ? formatRupeesInUnits(amount) : props.hint}
    />
  );
}
