import type { Photo } from '@/domain/photo';
import { Stack, Tab } from '@/navigation/navigators';

import { CatchDetailScreen } from './detail/CatchDetailScreen';
import { CatchEditorScreen } from './editor/CatchEditorScreen';
import { LogScreen } from './LogScreen';

export interface CatchEditorParams {
  /** Edits this catch; omitted for a new one. A species given with it replaces the catch's. */
  catchId?: string;
  speciesId?: string;
  speciesText?: string;
  /** Ignored with `catchId`, because that catch already has the photo. */
  photo?: Photo;
  /** "Log now, identify later": the catch starts as an unidentified fish. */
  isUnidentified?: boolean;
}

export type LogRoutes = {
  CatchEditor: CatchEditorParams | undefined;
  CatchDetail: { catchId: string };
};

export const logTab = <Tab.Screen name="Log" component={LogScreen} />;

export const logScreens = (
  <Stack.Group>
    <Stack.Screen name="CatchEditor" component={CatchEditorScreen} />
    <Stack.Screen name="CatchDetail" component={CatchDetailScreen} />
  </Stack.Group>
);
