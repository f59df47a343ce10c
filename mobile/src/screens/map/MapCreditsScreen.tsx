import { Notice } from '@/components/feedback/Notice';
import { Card, SectionTitle } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toast';

const SOURCES = [
  {
    icon: 'water',
    title: 'Coasts, lakes, rivers and borders',
    detail: 'GSHHG 2.3.6 by Paul Wessel and Walter H. F. Smith, simplified. GNU LGPL 3.',
    url: 'https://www.soest.hawaii.edu/pwessel/gshhg/',
  },
  {
    icon: 'business',
    title: 'Place names',
    detail: 'GeoNames, places of about 5,000 people or more. CC BY 4.0.',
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
  const { links } = useServices();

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
          message="Shores can be a few hundred metres off, and the pale band along a coast does not show depth."
        />
        <Card>
          <SectionTitle title="What the map shows" />
          <DetailRow
            icon="cloud-offline"
            tint="success"
            title="Works without signal"
            detail="The whole map is stored on your phone."
          />
          <DetailRow
            icon="locate"
            tint="secondary"
            title="Small waters are missing"
            detail="If your lake or creek is not drawn, set the spot by GPS or type its coordinates."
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
