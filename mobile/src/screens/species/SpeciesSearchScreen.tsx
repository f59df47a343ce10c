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
  const openEditor = (speciesId: string | undefined, speciesText: string | undefined) =>
    navigation.replace('CatchEditor', { speciesId, speciesText, photo, catchId });
  return (
    <SpeciesSearch
      title="Which fish is it?"
      autoFocus
      position={photo?.position}
      onSelect={({ id }, otherName) => openEditor(id, otherName)}
      onUseText={(text) => openEditor(undefined, text)}
    />
  );
}
