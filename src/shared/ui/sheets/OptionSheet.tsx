import { xor } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { SearchField } from '../forms/SearchField';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { OptionRow, type Option } from './OptionRow';
import { Sheet } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

interface OptionSourceProps<Value extends string> {
  options: Option<Value>[];
  /** Defaults to true for a long list. */
  isSearchable?: boolean;
  /** Replaces the list while `options` are loading or have failed to load. */
  placeholder?: ReactElement | null;
}

interface OptionListProps<Value extends string> extends OptionSourceProps<Value> {
  role: 'radio' | 'checkbox';
  selectedValues: (Value | null)[];
  onPress: (value: Value) => void;
}

function matchesSearch({ label, searchText = label }: Option<string>, searchTerm: string): boolean {
  return searchText.toLowerCase().includes(searchTerm);
}

function OptionList<Value extends string>({
  options,
  placeholder,
  isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH,
  role,
  selectedValues,
  onPress,
}: OptionListProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  if (placeholder) {
    return <ScrollView contentContainerClassName="px-4">{placeholder}</ScrollView>;
  }
  // FlatList rather than FlashList, because the sheet takes its height from the content.
  return (
    <>
      {isSearchable && (
        <View className="px-4 pb-2">
          <SearchField placeholder="Search" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <FlatList
        data={options.filter(option => matchesSearch(option, searchTerm))}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        keyExtractor={option => option.value}
        renderItem={({ item }) => (
          <OptionRow
            {...item}
            role={role}
            isSelected={selectedValues.includes(item.value)}
            onPress={() => onPress(item.value)}
          />
        )}
        ListEmptyComponent={
          <Text color="secondary" className="p-6 text-center">
            {searchTerm ? 'No matches' : 'Nothing to choose from yet'}
          </Text>
        }
      />
    </>
  );
}

interface OptionSheetProps<Value extends string> extends OptionSourceProps<Value> {
  title: string;
  onClose: () => void;
}

export function SingleOptionSheet<Value extends string>({
  title,
  selectedValue,
  onSelect,
  onClose,
  ...listProps
}: OptionSheetProps<Value> & {
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}): ReactElement {
  function selectValue(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        {...listProps}
        role="radio"
        selectedValues={[selectedValue]}
        onPress={selectValue}
      />
    </Sheet>
  );
}

/** Each tap applies at once, so closing the sheet loses nothing. */
export function MultipleOptionSheet<Value extends string>({
  title,
  selectedValues,
  onChange,
  onClose,
  ...listProps
}: OptionSheetProps<Value> & {
  selectedValues: Value[];
  onChange: (values: Value[]) => void;
}): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <View className="flex-row gap-3">
          {!listProps.placeholder && (
            <Button
              variant="outline"
              label="Clear"
              className="flex-1"
              onPress={() => onChange([])}
            />
          )}
          <Button label="Done" className="flex-1" onPress={onClose} />
        </View>
      }
    >
      <OptionList
        {...listProps}
        role="checkbox"
        selectedValues={selectedValues}
        onPress={value => onChange(xor(selectedValues, [value]))}
      />
    </Sheet>
  );
}
