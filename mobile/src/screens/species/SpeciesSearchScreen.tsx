import { SpeciesSearch } from '@/components/species/SpeciesSearch';
import type { ScreenProps } from '@/navigation/routes';

export function SpeciesSearchScreen({ navigation, route }: ScreenProps<'SpeciesSearch'>) {
  if (route.params.mode === 'browse') {
    return (
      <SpeciesSearch
        title="Species library"
        onSelect={({ id }) => navigation.navigate('SpeciesDetail', { speciesId: id })}
      />
    );
  }

  const { photo, catchId } = route.params;
  return (
    <SpeciesSearch
      title="Which fish is it?"
      autoFocus
      onSelect={({ id }) => navigation.replace('CatchEditor', { speciesId: id, photo, catchId })}
      onUseText={(speciesText) =>
        navigation.replace('CatchEditor', { speciesText, photo, catchId })
      }
    />
  );
}
