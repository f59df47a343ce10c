import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenBody } from '@/components/layout/Screen';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';

import type { MissingSpotReason } from './useForecastSpot';

const TITLE = 'Where are you fishing?';
const LOCATION_OFF_MESSAGE =
  'Location is off for Creel. Search for a town near your spot to see its bite forecast.';

interface MissingSpotProps {
  reason: MissingSpotReason;
  onRetry: () => void;
}

/** Offers the place search, and the step that would give the phone's position. */
export function MissingSpot({ reason, onRetry }: MissingSpotProps) {
  const navigation = useNavigation();
  const { links } = useServices();
  const { requestPermission } = usePermission('location');
  if (reason === 'loading') return <ScreenBody />;

  const permissionAction = { label: 'Use my location', onPress: () => void requestPermission() };
  const { title, message, action } = {
    locating: {
      title: 'Finding your position…',
      message: 'This can take a few seconds. You can also pick a place yourself.',
      action: { label: 'Locating', isLoading: true, onPress: onRetry },
    },
    undetermined: {
      title: TITLE,
      message:
        'Bite times, tides and weather depend on the spot. Pick a place or use your location.',
      action: permissionAction,
    },
    denied: { title: TITLE, message: LOCATION_OFF_MESSAGE, action: permissionAction },
    blocked: {
      title: TITLE,
      message: LOCATION_OFF_MESSAGE,
      action: { label: 'Open Settings', onPress: () => void links.openSettings() },
    },
    noFix: {
      title: 'Can’t find your position',
      message: 'Check that location is switched on, or search for a town near your spot.',
      action: { label: 'Try again', onPress: onRetry },
    },
  }[reason];
  return (
    <ScreenBody>
      <EmptyState picture="location" title={title} message={message}>
        <Button
          label="Search for a place"
          icon="search"
          onPress={() => navigation.navigate('ForecastLocation')}
        />
        <Button variant="tinted" {...action} />
      </EmptyState>
    </ScreenBody>
  );
}
