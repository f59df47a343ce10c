import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { FadeIn } from '@/components/layout/FadeIn';
import { Text } from '@/components/Text';
import type { Coordinates } from '@/domain/geo/geo';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';
import { useServices } from '@/hooks/useServices';
import { getMapsAppUrl } from '@/services/map/mapsAppUrl';
import { showToast } from '@/services/toast';

interface MapCardProps {
  picture?: ReactNode;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** The card over the bottom of the map. */
export function MapCard({ picture, title, subtitle, onClose, children }: MapCardProps) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <FadeIn>
      <Card shadow="overMap">
        <View className="flex-row items-center gap-3">
          {!isNarrowScreen && picture}
          <View className="flex-1" aria-live="polite">
            <Text variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
          </View>
          <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
        </View>
        {children}
      </Card>
    </FadeIn>
  );
}

export function WaypointDisc() {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-full bg-waypointContainer">
      <Icon name="flag" size={22} color="waypoint" />
    </View>
  );
}

interface PinActionsProps {
  position: Coordinates;
  /** The pin's name in the maps app. */
  name: string;
  onForecast: () => void;
  onOpen: () => void;
  onDelete?: () => void;
}

export function PinActions({ position, name, onForecast, onOpen, onDelete }: PinActionsProps) {
  const { links } = useServices();

  function openMapsApp() {
    links
      .openUrl(getMapsAppUrl(position, name))
      .catch(() => showToast('No maps app could be opened', 'error'));
  }

  // Four buttons form two rows of two.
  const buttonProps = { isCompact: true, className: onDelete ? 'grow basis-2/5' : 'grow' };
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...buttonProps} label="Navigate" icon="navigate" onPress={openMapsApp} />
      <Button {...buttonProps} label="Forecast here" variant="tinted" onPress={onForecast} />
      <Button {...buttonProps} label="Open" variant="tinted" onPress={onOpen} />
      {onDelete && <Button {...buttonProps} label="Delete" variant="danger" onPress={onDelete} />}
    </View>
  );
}
