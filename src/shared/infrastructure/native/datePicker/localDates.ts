import type { CalendarDate } from '@kosmark/domain';
import type { DatePickerProps } from '../../../application/ports';

interface DateLimits {
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Returns noon in the device's time zone, in which the pickers display dates. */
export function parseLocalDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function formatLocalDate(date: Date): CalendarDate {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(field => String(field).padStart(2, '0'))
    .join('-');
}

/** Omits both limits of an empty range, for which the library throws. */
export function getDateLimits({ minimumDate, maximumDate }: DatePickerProps): DateLimits {
  if (minimumDate && maximumDate && minimumDate > maximumDate) {
    return {};
  }
  return {
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59`) : undefined,
  };
}

/** The pickers display the nearest allowed date without reporting a change. */
export function clampInitialDate(props: DatePickerProps): CalendarDate {
  const { initialDate, minimumDate, maximumDate } = props;
  if (minimumDate && initialDate < minimumDate) {
    return minimumDate;
  }
  return maximumDate && initialDate > maximumDate ? maximumDate : initialDate;
}
