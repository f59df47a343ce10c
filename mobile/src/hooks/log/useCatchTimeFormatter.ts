import { type CatchTime, formatCatchTime } from '@/domain/catch/catchTime';

import { useNow } from '../useNow';
import { useServices } from '../useServices';

/** Formats a catch's time on the spot's clock, as in "Today, 07:12". */
export function useCatchTimeFormatter(): (time: CatchTime) => string {
  const now = useNow();
  const { locale } = useServices();
  return (time) => formatCatchTime(time, now, locale.uses24HourClock());
}
