import { useIsPremium } from '@/hooks/account/useAccount';
import { useServices } from '@/hooks/useServices';

/** The ad banner for free users. Mount it last in a tab's screen, above the tab bar. */
export function AdSlot() {
  const { AdBanner } = useServices();
  return useIsPremium() ? null : <AdBanner />;
}
