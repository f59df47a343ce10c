import { formatDate, formatTime, toLocalTime } from '@/domain/time/dateTime';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';

/** Formats ISO instants on the phone's clock. */
export function useDateFormat() {
  const { locale } = useServices();
  const currentYear = toLocalTime(useNow()).year;

  function formatDay(instant: string): string {
    return formatDate(toLocalTime(Date.parse(instant)), currentYear);
  }

  /** "31 May at 20:00". A UTC month ends during the local day, so the date alone misleads. */
  function formatDayAndTime(instant: string): string {
    const time = formatTime(toLocalTime(Date.parse(instant)), locale.uses24HourClock());
    return `${formatDay(instant)} at ${time}`;
  }

  return { formatDay, formatDayAndTime };
}
