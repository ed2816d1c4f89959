import { addDays, calendarDateSchema, type CalendarDate } from '@kosmark/domain';
import { range } from 'es-toolkit';
import { useColorScheme } from 'nativewind';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';
import type { DatePickerProps } from '../../../src/shared/application/ports';
import { THEME_COLORS } from '../../../src/shared/ui/theme/colors';

const WEEKDAY_NAMES = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const MONTH_FORMAT = new Intl.DateTimeFormat('en-IN', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns six weeks from the Sunday on or before `monthStart`. */
function listGridDates(monthStart: CalendarDate): CalendarDate[] {
  return range(42).map(index => addDays(monthStart, index - new Date(monthStart).getUTCDay()));
}

/** A calendar dialog. Pressing a day, or typing a complete date within the limits, selects it. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const { title, initialDate, minimumDate = '0000', maximumDate = '9999', onSelect } = props;
  const colors = THEME_COLORS[useColorScheme().colorScheme ?? 'light'];
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const textStyle = [styles.text, { color: colors.foreground }];
  const actionStyle = [styles.text, styles.action, { color: colors.info }];

  const isSelectable = (date: string): boolean =>
    calendarDateSchema.safeParse(date).success && date >= minimumDate && date <= maximumDate;
  const showPreviousMonth = (): void => setMonthStart(getMonthStart(addDays(monthStart, -1)));
  const showNextMonth = (): void => setMonthStart(getMonthStart(addDays(monthStart, 31)));

  function selectTypedDate(text: string): void {
    if (isSelectable(text)) {
      onSelect(text);
    }
  }

  return (
    <Modal transparent onRequestClose={props.onDismiss}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, { backgroundColor: colors.card }]}>
          <Text style={[textStyle, styles.title]}>{title}</Text>
          <TextInput
            aria-label="Type a date"
            placeholder="Type a date as YYYY-MM-DD"
            placeholderTextColor={colors.secondary}
            style={[textStyle, styles.input, { borderColor: colors.border }]}
            onChangeText={selectTypedDate}
          />
          <View style={styles.monthRow}>
            <Pressable role="button" aria-label="Previous month" onPress={showPreviousMonth}>
              <Text style={actionStyle}>←</Text>
            </Pressable>
            <Text style={textStyle}>{MONTH_FORMAT.format(new Date(monthStart))}</Text>
            <Pressable role="button" aria-label="Next month" onPress={showNextMonth}>
              <Text style={actionStyle}>→</Text>
            </Pressable>
          </View>
          <View style={styles.grid}>
            {WEEKDAY_NAMES.map(name => (
              <View key={name} style={styles.cell}>
                <Text style={[styles.text, { color: colors.secondary }]}>{name}</Text>
              </View>
            ))}
            {listGridDates(monthStart).map(date => (
              <Pressable
                key={date}
                role="button"
                aria-label={date}
                disabled={!isSelectable(date)}
                onPress={() => onSelect(date)}
                style={[
                  styles.cell,
                  date === initialDate && { backgroundColor: colors['info-fill'] },
                  (getMonthStart(date) !== monthStart || !isSelectable(date)) && styles.dimmed,
                ]}
              >
                <Text style={textStyle}>{Number(date.slice(8))}</Text>
              </Pressable>
            ))}
          </View>
          <Pressable role="button" style={styles.cancelButton} onPress={props.onDismiss}>
            <Text style={actionStyle}>Cancel</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0008' },
  dialog: { width: 304, padding: 12, gap: 4, borderRadius: 24 },
  text: { fontFamily: 'Inter', fontSize: 14 },
  title: { padding: 8, fontSize: 17, fontWeight: '600' },
  input: { marginHorizontal: 8, padding: 10, borderWidth: 1, borderRadius: 10 },
  action: { padding: 12, fontWeight: '600' },
  monthRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 20 },
  dimmed: { opacity: 0.35 },
  cancelButton: { alignSelf: 'flex-end' },
});
