import { useIsPremium } from '@/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

/** The ad banner for free users. Mount it last in a tab's screen, above the tab bar. */
export function AdSlot() {
  const { AdBanner } = useServices();
  return useIsPremium() ? null : <AdBanner />;
}
