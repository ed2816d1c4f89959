import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { DatePickerProps } from '../../../application/ports';
import { Button } from '../../../ui/primitives/Button';
import { Sheet } from '../../../ui/sheets/Sheet';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { clampInitialDate, formatLocalDate, getDateLimits, parseLocalDate } from './localDates';

/** The calendar also reports a change of month or year, so a button confirms the date. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { colorScheme, colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(clampInitialDate(props));
  return (
    <Sheet
      title={props.title}
      footer={<Button label="Done" onPress={() => props.onSelect(selectedDate)} />}
      onClose={props.onDismiss}
    >
      <ScrollView bounces={false} contentContainerClassName="items-center">
        <DateTimePicker
          accessibilityLabel={props.title}
          mode="date"
          display="inline"
          themeVariant={colorScheme}
          accentColor={colors.physical}
          value={parseLocalDate(selectedDate)}
          {...getDateLimits(props)}
          onValueChange={(_event, date) => setSelectedDate(formatLocalDate(date))}
        />
      </ScrollView>
    </Sheet>
  );
}
