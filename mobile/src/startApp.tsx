import '../global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from './services/types';
import { App } from './shell/App';

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
