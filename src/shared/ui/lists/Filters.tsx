import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { Action } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { Option } from '../sheets/OptionRow';
import { MultipleOptionSheet } from '../sheets/OptionSheet';

/** A row of `FilterChip`s that scrolls sideways. */
export function FilterBar({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-1.5"
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function FilterChip({
  label,
  icon,
  isActive,
  onPress,
}: Action & { isActive: boolean }): ReactElement {
  const color = isActive ? 'info' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-selected={isActive}
      onPress={() => onPress()}
      className="min-h-12 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 min-w-12 flex-row items-center justify-center gap-1 rounded-full border px-3',
          isActive ? 'border-info-fill bg-info-fill' : 'border-border bg-card',
        )}
      >
        <Text size="label" weight="medium" color={color}>
          {label}
        </Text>
        {icon && <Icon icon={icon} size={15} color={color} />}
      </View>
    </Pressable>
  );
}

interface OptionFilterProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  selectedValues?: Value[];
  onChange: (values: Value[]) => void;
}

/** A chip that opens a sheet of checkboxes. */
export function OptionFilter<Value extends string>({
  label,
  options,
  selectedValues = [],
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isActive = selectedValues.length > 0;
  return (
    <>
      <FilterChip
        label={isActive ? `${label} · ${selectedValues.length}` : label}
        icon={ChevronDown}
        isActive={isActive}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MultipleOptionSheet
          title={label}
          options={options}
          selectedValues={selectedValues}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
