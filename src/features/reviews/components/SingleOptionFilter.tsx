import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { FilterChip, SingleOptionSheet, type Option } from '../../../shared/ui';

const UNFILTERED_VALUE = 'all';

interface SingleOptionFilterProps {
  label: string;
  /** Names the option that clears the filter, such as `All officers`. */
  unfilteredLabel: string;
  options: Option<string>[];
  selectedValue: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** A chip that opens a sheet of radio buttons. */
export function SingleOptionFilter({
  label,
  unfilteredLabel,
  options,
  selectedValue,
  onChange,
}: SingleOptionFilterProps): ReactElement {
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
          selectedValue={selectedValue ?? UNFILTERED_VALUE}
          onSelect={value => onChange(value === UNFILTERED_VALUE ? undefined : value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
