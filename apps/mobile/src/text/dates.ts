import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** "11 Jan" for `dailyDate` 2027-01-11, in every time zone. */
export function formatDailyDate(dailyDate: string): string {
  return format(parseISO(dailyDate), 'd MMM');
}

/** "Today", "Yesterday", "9 Jan" or "9 Jan 2026", in the phone's time zone. */
export function formatDay(date: Date, now: Date): string {
  switch (differenceInCalendarDays(now, date)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
  }
}

/** "Today, 09:38". */
export function formatDayAndTime(date: Date, now: Date): string {
  return `${formatDay(date, now)}, ${format(date, 'HH:mm')}`;
}
