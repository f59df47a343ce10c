import { useState } from 'react';
import { SectionList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '@/components/controls/Button';
import { SearchField } from '@/components/controls/SearchField';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/layout/Header';
import { Screen, useBottomPadding } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { getTextKey } from '@/domain/catch/catch';
import { getChoiceKey, type LocationChoice } from '@/domain/forecast/location';
import type { Coordinates } from '@/domain/geo/geo';
import { parseCoordinates } from '@/domain/geo/parseCoordinates';
import { useWaypoints } from '@/hooks/log/useWaypoints';
import { useLocationSettings } from '@/hooks/useLocationSettings';
import { usePermission } from '@/hooks/usePermission';
import { usePlaces } from '@/hooks/usePlaces';
import { usePosition } from '@/hooks/usePosition';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

import { OptionRow } from '../OptionRow';
import {
  createCurrentOption,
  listCoordinatesOptions,
  toPlaceOption,
  toSearchResultOption,
  toWaypointOption,
} from './locationOptions';
import { useForecastSpot } from './useForecastSpot';

/** Two separate numbers: the query is meant as coordinates, not as a name. */
const COORDINATES_PATTERN = /\d\D+\d/;

interface NoResultsProps {
  places: ReturnType<typeof usePlaces>;
  /** Why the query is not a position, if it resembles one. */
  coordinatesError: string | undefined;
}

function NoResults({ places, coordinatesError }: NoResultsProps) {
  if (coordinatesError !== undefined) {
    return <EmptyState picture="locate" title="Check the coordinates" message={coordinatesError} />;
  }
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
      message="Try the nearest town, type the coordinates, or save your spot as a waypoint on the map."
    />
  );
}

function LocationDeniedNotice() {
  const { links } = useServices();
  return (
    <Notice
      tone="caution"
      icon="navigate"
      title="Location is off for Creel"
      message="Allow it in Settings to follow your phone, or pick a place."
    >
      <Button
        label="Open Settings"
        variant="surface"
        isCompact
        onPress={() => links.openSettings()}
      />
    </Notice>
  );
}

/** The phone's position if it is known, else the chosen place or waypoint. */
function useSearchReference(): Coordinates | undefined {
  const { position } = usePosition({ isWatching: true });
  const { spot } = useForecastSpot();
  return position ?? spot;
}

export function ForecastLocationScreen({ navigation }: ScreenProps<'ForecastLocation'>) {
  const [query, setQuery] = useState('');
  const [wasPermissionRefused, setWasPermissionRefused] = useState(false);
  const { choice, recentPlaces, saveChoice } = useLocationSettings();
  const { status: permission, requestPermission } = usePermission('location');
  const waypoints = useWaypoints().data ?? [];
  const places = usePlaces();
  const reference = useSearchReference();
  const paddingBottom = useBottomPadding();

  const hasPermission = permission === 'granted';
  const searchKey = getTextKey(query);
  const parsed = parseCoordinates(query, reference);
  const foundPlaces = places.data?.search(query, { near: reference }) ?? [];
  const waypointSection = {
    title: 'Your waypoints',
    data: waypoints
      .filter(({ name }) => getTextKey(name).includes(searchKey))
      .map(toWaypointOption),
  };
  const sections =
    searchKey === ''
      ? [
          { title: 'Near you', data: [createCurrentOption(hasPermission)] },
          { title: 'Recent places', data: recentPlaces.map(toPlaceOption) },
          waypointSection,
        ]
      : [
          {
            title:
              !parsed.isValid && parsed.question ? 'Which of these did you mean?' : 'Coordinates',
            data: listCoordinatesOptions(parsed),
          },
          waypointSection,
          { title: 'Places', data: foundPlaces.map(toSearchResultOption) },
        ];
  const coordinatesError =
    !parsed.isValid && COORDINATES_PATTERN.test(query) ? parsed.message : undefined;
  const showsDeniedNotice = wasPermissionRefused && !hasPermission && searchKey === '';

  async function chooseLocation(newChoice: LocationChoice) {
    const needsPermission = newChoice.kind === 'current' && !hasPermission;
    if (needsPermission && (await requestPermission()) !== 'granted') {
      setWasPermissionRefused(true);
      return;
    }
    saveChoice(newChoice);
    navigation.goBack();
  }

  return (
    <Screen>
      <Header title="Forecast location">
        <SearchField
          label="Place or coordinates"
          value={query}
          onChangeText={setQuery}
          autoFocus={!hasPermission}
        />
      </Header>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SectionList
          sections={sections
            .filter(({ data }) => data.length > 0)
            .map((section) => ({ ...section, key: section.title }))}
          // The index keeps keys unique if the place file repeats a name at one position.
          keyExtractor={(option, index) => `${index},${getChoiceKey(option.choice)}`}
          renderSectionHeader={({ section }) => (
            <Text variant="rowTitle" color="textMuted" role="heading" className="px-1 py-2">
              {section.title}
            </Text>
          )}
          renderItem={({ item }) => (
            <OptionRow
              {...item}
              isSelected={getChoiceKey(item.choice) === getChoiceKey(choice)}
              onPress={() => chooseLocation(item.choice)}
            />
          )}
          ListHeaderComponent={showsDeniedNotice ? <LocationDeniedNotice /> : null}
          ListEmptyComponent={<NoResults places={places} coordinatesError={coordinatesError} />}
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
