import { useState } from 'react';
import { SectionList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '@/components/controls/Button';
import { SearchField } from '@/components/controls/SearchField';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/layout/Header';
import { Screen, useBottomPadding } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { getTextKey } from '@/domain/catch/catch';
import { formatCoordinates } from '@/domain/geo/geo';
import type { Waypoint } from '@/domain/map/waypoint';
import { useWaypoints } from '@/hooks/log/useWaypoints';
import { usePermission } from '@/hooks/usePermission';
import { usePlaces } from '@/hooks/usePlaces';
import type { ScreenProps } from '@/navigation/routes';

import { type LocationOption, LocationRow } from './LocationRow';
import { CURRENT_LOCATION_NAME } from './useForecastSpot';
import { getChoiceKey, type LocationChoice, type SavedPlace } from '@/domain/forecast/location';
import { useLocationSettings } from '@/hooks/useLocationSettings';

function toPlaceOption({ name, region, country, timeZone, lat, lon }: SavedPlace): LocationOption {
  return {
    choice: { kind: 'place', place: { name, region, country, timeZone, lat, lon } },
    name,
    detail: [region, country].filter(Boolean).join(', '),
  };
}

function toWaypointOption(waypoint: Waypoint): LocationOption {
  return {
    choice: { kind: 'waypoint', waypointId: waypoint.id },
    name: waypoint.name,
    detail: formatCoordinates(waypoint),
  };
}

function NoResults({ places }: { places: ReturnType<typeof usePlaces> }) {
  if (places.isPending) return <Skeleton label="Loading places" heights={[62, 62, 62]} />;
  if (places.isError) {
    return (
      <EmptyState picture="alert-circle" title="The place list didn’t open">
        <Button label="Try again" variant="tinted" onPress={() => void places.refetch()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      picture="search"
      title="No places found"
      message="Try the nearest town, or save your spot as a waypoint on the map."
    />
  );
}

export function ForecastLocationScreen({ navigation }: ScreenProps<'ForecastLocation'>) {
  const [query, setQuery] = useState('');
  const { choice, recentPlaces, saveChoice } = useLocationSettings();
  const { status: permission, requestPermission } = usePermission('location');
  const waypoints = useWaypoints().data ?? [];
  const places = usePlaces();
  const paddingBottom = useBottomPadding();

  const searchKey = getTextKey(query);
  const currentOption: LocationOption = {
    choice: { kind: 'current' },
    name: CURRENT_LOCATION_NAME,
    detail: permission === 'granted' ? 'Follows your phone' : 'Needs access to your location',
  };
  const waypointSection = {
    title: 'Your waypoints',
    data: waypoints
      .filter(({ name }) => getTextKey(name).includes(searchKey))
      .map(toWaypointOption),
  };
  const sections =
    searchKey === ''
      ? [
          { title: 'Near you', data: [currentOption] },
          { title: 'Recent places', data: recentPlaces.map(toPlaceOption) },
          waypointSection,
        ]
      : [
          waypointSection,
          { title: 'Places', data: (places.data?.search(query) ?? []).map(toPlaceOption) },
        ];

  function chooseLocation(newChoice: LocationChoice) {
    if (newChoice.kind === 'current' && permission !== 'granted') void requestPermission();
    saveChoice(newChoice);
    navigation.goBack();
  }

  return (
    <Screen>
      <Header title="Forecast location">
        <SearchField
          label="Town or waypoint"
          value={query}
          onChangeText={setQuery}
          autoFocus={permission !== 'granted'}
        />
      </Header>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SectionList
          sections={sections.filter(({ data }) => data.length > 0)}
          keyExtractor={(option) => getChoiceKey(option.choice)}
          renderSectionHeader={({ section }) => (
            <Text variant="rowTitle" color="textMuted" role="heading" className="px-1 py-2">
              {section.title}
            </Text>
          )}
          renderItem={({ item }) => (
            <LocationRow
              option={item}
              isSelected={getChoiceKey(item.choice) === getChoiceKey(choice)}
              onPress={() => chooseLocation(item.choice)}
            />
          )}
          ListEmptyComponent={<NoResults places={places} />}
          ListFooterComponent={
            <Text variant="caption" className="pt-2 text-center">
              Places from GeoNames, CC BY 4.0
            </Text>
          }
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom }}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
