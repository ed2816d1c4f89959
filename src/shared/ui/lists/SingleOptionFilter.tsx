import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import type { Option } from '../sheets/OptionRow';
import { SingleOptionSheet } from '../sheets/OptionSheet';
import { FilterChip } from './Filters';

const UNFILTERED_VALUE = 'all';

interface SingleOptionFilterProps<Value extends string> {
  label: string;
  /** Names the option that clears the filter, such as `All officers`. */
  unfilteredLabel: string;
  options: Option<Value>[];
  /** Replaces the list while `options` are loading or have failed to load. */
  placeholder?: ReactElement | null;
  selectedValue: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a sheet of radio buttons. */
export function SingleOptionFilter<Value extends string>({
  label,
  unfilteredLabel,
  options,
  placeholder,
  selectedValue,
  onChange,
}: SingleOptionFilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isActive = selectedValue !== undefined;
  return (
    <>
      <FilterChip
        label={isActive ? `${label} · 1` : label}
        icon={ChevronDown}
        isActive={isActive}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SingleOptionSheet
          title={label}
          options={[{ value: UNFILTERED_VALUE, label: unfilteredLabel }, ...options]}
          placeholder={placeholder}
          selectedValue={selectedValue ?? UNFILTERED_VALUE}
          onSelect={value => onChange(options.find(option => option.value === value)?.value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
