import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../../application/ports';
import { clampInitialDate, formatLocalDate, getDateLimits, parseLocalDate } from './localDates';

/** Opens the dialog once, because opening it again would reset the user's selection. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const onSelect = useEffectEvent((date: Date) => props.onSelect(formatLocalDate(date)));
  const onDismiss = useEffectEvent(() => props.onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseLocalDate(clampInitialDate(props)),
      ...getDateLimits(props),
      onValueChange: (_event, date) => onSelect(date),
      onDismiss: () => onDismiss(),
      onError: () => onDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
