import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

interface SelectFieldProps<Value> extends FieldProps<Value> {
  valuesByLabel: Record<string, Value>;
}

export function SelectField<Value>({
  label,
  value,
  valuesByLabel,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const optionLabels = Object.keys(valuesByLabel);
  return (
    <label>
      {label}
      <select
        value={optionLabels.find(optionLabel => isEqual(valuesByLabel[optionLabel], value))}
        onChange={event => onChange(valuesByLabel[event.target.value] as Value)}
      >
        {optionLabels.map(optionLabel => (
          <option key={optionLabel} value={optionLabel}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}
