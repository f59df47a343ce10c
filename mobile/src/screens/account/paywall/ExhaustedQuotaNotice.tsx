import { Notice } from '@/components/Notice';
import { getRemainingCount } from '@/domain/quota';
import { useQuota } from '@/hooks/useAccount';

import { useDateFormat } from '../useDateFormat';

export function ExhaustedQuotaNotice() {
  const quota = useQuota();
  const { formatDayAndTime } = useDateFormat();
  if (!quota || getRemainingCount(quota) > 0) return null;
  return (
    <Notice
      tone="caution"
      icon="hourglass"
      title={`All ${quota.limit} identifications used`}
      message={`Resets on ${formatDayAndTime(quota.windowEnd)}`}
    />
  );
}
