import type { ReactNode } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';

import { MissingSpot } from './MissingSpot';
import { type SelectedSpot, useForecastSpot } from './useForecastSpot';

interface SpotScreenProps {
  /** The header's title while there is no spot. */
  title: string;
  isTab?: boolean;
  footer?: ReactNode;
  children: (spot: SelectedSpot, refreshPosition: () => void) => ReactNode;
}

/** A screen that needs the forecast's spot, and offers ways to get one while there is none. */
export function SpotScreen({ title, isTab, footer, children }: SpotScreenProps) {
  const { spot, missingReason, refreshPosition } = useForecastSpot();
  return (
    <Screen>
      {spot ? (
        children(spot, refreshPosition)
      ) : (
        <>
          <Header title={title} isTab={isTab} />
          <MissingSpot reason={missingReason} onRetry={refreshPosition} />
        </>
      )}
      {footer}
    </Screen>
  );
}
