import { StackActions, useNavigation } from '@react-navigation/native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FishIllustration } from '@/components/fish/FishIllustration';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';

/** A newer server or a synced catch can name a species id that this release lacks. */
export function UnknownSpeciesScreen() {
  const navigation = useNavigation();
  const openLibrary = () =>
    navigation.dispatch(StackActions.replace('SpeciesSearch', { mode: 'browse' }));
  return (
    <Screen>
      <Header title="Species" />
      <EmptyState
        picture={<FishIllustration species={undefined} width={104} />}
        title="This species is new to Creel"
        message="Update the app to read about it."
      >
        <Button label="Browse the library" onPress={openLibrary} />
      </EmptyState>
    </Screen>
  );
}
