import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';

import { SpeciesSearchList } from './SpeciesSearchList';

export function SpeciesSearchScreen({ navigation, route }: ScreenProps<'SpeciesSearch'>) {
  if (route.params.mode === 'browse') {
    return (
      <Screen>
        <Header title="Species library" />
        <SpeciesSearchList
          onSelect={({ id }) => navigation.navigate('SpeciesDetail', { speciesId: id })}
        />
      </Screen>
    );
  }

  const { photo, catchId } = route.params;
  return (
    <Screen>
      <Header title="Which fish is it?" />
      <SpeciesSearchList
        autoFocus
        onSelect={({ id }) => navigation.replace('CatchEditor', { speciesId: id, photo, catchId })}
        onUseText={(speciesText) =>
          navigation.replace('CatchEditor', { speciesText, photo, catchId })
        }
      />
    </Screen>
  );
}
