import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/feedback/Notice';
import { Card, SectionTitle } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { getCoverageCamera } from '@/domain/map/centering';
import { useMapCoverage } from '@/hooks/map/useMapCoverage';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toast';

import { useShowOnMap } from './useShowOnMap';

const SOURCES = [
  {
    icon: 'map',
    title: 'The detailed map',
    detail: '© OpenStreetMap contributors, from the Protomaps basemap. ODbL.',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'water',
    title: 'Coasts, lakes, rivers and borders',
    detail: 'GSHHG 2.3.6 by Paul Wessel and Walter H. F. Smith, simplified. GNU LGPL 3.',
    url: 'https://www.soest.hawaii.edu/pwessel/gshhg/',
  },
  {
    icon: 'business',
    title: 'Place names',
    detail: 'GeoNames. CC BY 4.0.',
    url: 'https://www.geonames.org/',
  },
  {
    icon: 'time',
    title: 'Time zones',
    detail: 'IANA Time Zone Database, with zone borders © OpenStreetMap contributors. ODbL.',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
] as const;

export function MapCreditsScreen() {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const { links } = useServices();
  const { rectangle } = useMapCoverage();

  function openSource(url: string) {
    links.openUrl(url).catch(() => showToast('The page could not be opened', 'error'));
  }

  return (
    <Screen>
      <Header title="Map data" />
      <ScreenBody>
        <Notice
          tone="caution"
          title="Not for navigation"
          message="The map shows no depths or hazards, and away from the detailed map a shore can be a few hundred metres off."
        />
        <Card>
          <SectionTitle title="What the map shows" />
          <DetailRow
            icon="fish"
            tint="secondary"
            title="Ponds, creeks and slipways"
            detail={
              rectangle
                ? 'See where the detailed map has them.'
                : 'Not available yet. Set a spot that isn’t drawn by GPS or coordinates.'
            }
            onPress={rectangle ? () => showOnMap(getCoverageCamera(rectangle)) : undefined}
          />
          <DetailRow
            icon="cloud-offline"
            tint="success"
            title="Works without signal"
            detail="Coasts, large lakes and towns are always on your phone, and so is the detail you have viewed or saved."
            onPress={() => navigation.navigate('SavedAreas')}
          />
        </Card>
        <Card>
          <SectionTitle title="Credits" />
          {SOURCES.map(({ url, ...source }) => (
            <DetailRow key={url} {...source} onPress={() => openSource(url)} />
          ))}
        </Card>
      </ScreenBody>
    </Screen>
  );
}
