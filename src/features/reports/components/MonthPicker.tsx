import {
  calendarMonthSchema,
  formatDateParts,
  formatFinancialYear,
  formatMonth,
  getFinancialYear,
  getReportPeriod,
  listFinancialYearMonths,
  type CalendarMonth,
} from '@kosmark/domain';
import { clsx } from 'clsx';
import { chunk } from 'es-toolkit/array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card, IconButton, Text } from '../../../shared/ui';

const MONTHS_PER_ROW = 4;

interface MonthButtonProps {
  month: CalendarMonth;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function MonthButton({ month, isSelected, isDisabled, onPress }: MonthButtonProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={formatMonth(month)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-12 flex-1 items-center justify-center rounded-xl active:opacity-70',
        isSelected ? 'bg-primary' : 'bg-muted',
        isDisabled && 'opacity-40',
      )}
    >
      <Text
        size="detail"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'on-primary' : 'foreground'}
        maxFontSizeMultiplier={1.75}
      >
        {formatDateParts(getReportPeriod(month).startDate).month}
      </Text>
    </Pressable>
  );
}

interface MonthPickerProps {
  selectedMonth: CalendarMonth;
  latestMonth: CalendarMonth;
  onSelect: (month: CalendarMonth) => void;
}

/** Shows one financial year at a time. */
export function MonthPicker({
  selectedMonth,
  latestMonth,
  onSelect,
}: MonthPickerProps): ReactElement {
  const [year, setYear] = useState(getFinancialYear(getReportPeriod(selectedMonth).startDate));
  const isSelectable = (month: CalendarMonth): boolean =>
    month <= latestMonth && calendarMonthSchema.safeParse(month).success;
  const hasSelectableMonth = (startYear: number): boolean =>
    listFinancialYearMonths(startYear).some(isSelectable);

  return (
    <Card className="gap-2 pt-1.5">
      <View className="-mx-2 flex-row items-center">
        <View className="h-12 w-12">
          {hasSelectableMonth(year - 1) && (
            <IconButton
              icon={ChevronLeft}
              label="Previous financial year"
              onPress={() => setYear(year - 1)}
            />
          )}
        </View>
        <Text weight="semibold" accessibilityLiveRegion="polite" className="flex-1 text-center">
          {`Financial year ${formatFinancialYear(year)}`}
        </Text>
        <View className="h-12 w-12">
          {hasSelectableMonth(year + 1) && (
            <IconButton
              icon={ChevronRight}
              label="Next financial year"
              onPress={() => setYear(year + 1)}
            />
          )}
        </View>
      </View>
      <View role="radiogroup" aria-label="Month" className="gap-2">
        {chunk(listFinancialYearMonths(year), MONTHS_PER_ROW).map(months => (
          <View key={months[0]} className="flex-row gap-2">
            {months.map(month => (
              <MonthButton
                key={month}
                month={month}
                isSelected={month === selectedMonth}
                isDisabled={!isSelectable(month)}
                onPress={() => onSelect(month)}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}
