import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { Photo } from '@/domain/photo';
import { Tab } from '@/navigation/navigators';

export type IdentifyRoutes = { IdentifyCrop: { photo: Photo; catchId?: string } };

function IdentifyScreen() {
  return (
    <Screen>
      <Header title="Identify" isTab />
    </Screen>
  );
}

export const identifyTab = <Tab.Screen name="Identify" component={IdentifyScreen} />;
export const identifyScreens = null;
