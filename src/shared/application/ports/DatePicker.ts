import type { CalendarDate } from '@kosmark/domain';

/** Mounting the component opens the picker. The caller unmounts it after either callback. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}
