/** The name and parameters of every screen. Each feature registers its screens in `routes.tsx`. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CatchFields } from '@/domain/catch/catch';
import type { SuspendedCatchForm } from '@/domain/catch/catchForm';
import type { Coordinates } from '@/domain/geo/geo';
import type { MapCamera } from '@/domain/map/viewport';
import type { Photo } from '@/domain/photo/photo';
import type { CatchFilter } from '@/domain/statistics/annotatedCatch';
import type { PickedDocument } from '@/services/transfer/documents';
import type { PickedImage } from '@/services/types';
import type { Video } from '@/services/videos';

export type TabRoutes = {
  Forecast: undefined;
  Identify: undefined;
  Log: undefined;
  Map: { catchId?: string; waypointId?: string; camera?: MapCamera } | undefined;
  Videos: undefined;
};

type AccountRoutes = {
  Onboarding: undefined;
  SignIn: undefined;
  Profile: undefined;
  Units: undefined;
  Paywall: undefined;
  Document: { name: 'terms' | 'privacy' | 'credits' };
};

/** `time` is an instant in the day and hour to open on; now when omitted. */
type DayParams = { time: number } | undefined;

type ForecastRoutes = {
  TidesWeather: DayParams;
  BiteFactors: DayParams;
  ForecastLocation: undefined;
};

type IdentifyRoutes = {
  /** With `catchId`, the chosen match updates that catch instead of creating one. */
  IdentifyCrop: { photo: Photo; catchId?: string };
  IdentifyResult: { recordId: string };
  IdentifyRecent: undefined;
};

export interface CatchEditorParams {
  /** Edits this catch; omitted for a new one. A species given with it replaces the catch's. */
  catchId?: string;
  speciesId?: string;
  speciesText?: string;
  /** For a new catch only. */
  initialFields?: Pick<CatchFields, 'bait' | 'lengthCm' | 'disposition'>;
  /** Ignored with `catchId`, because that catch already has the photo. */
  photo?: Photo;
  /** "Log now, identify later": the catch starts as an unidentified fish. */
  isUnidentified?: boolean;
}

type LogRoutes = {
  /** `suspendedForm` is a form that was open when the system ended the app. */
  CatchEditor: (CatchEditorParams & { suspendedForm?: SuspendedCatchForm }) | undefined;
  /** `detail` names the part of `filter` that `title` does not. */
  CatchList: { title: string; detail?: string; filter: CatchFilter };
  CatchDetail: { catchId: string };
};

type MapRoutes = {
  /** Edits `waypointId`, or adds a waypoint, at `position` if there is one. */
  WaypointEditor: { waypointId?: string; position?: Coordinates | null };
  MapCredits: undefined;
  SavedAreas: undefined;
};

type SpeciesRoutes = {
  /** With `editorParams`, the page has a button that opens the catch editor with its species. */
  SpeciesDetail: { speciesId: string; editorParams?: CatchEditorParams };
  /** With `editorParams`, the screen shows their photo and can open the editor with either species. */
  SpeciesCompare: { speciesId: string; otherSpeciesId: string; editorParams?: CatchEditorParams };
  /** In `log` mode the chosen species opens the catch editor, with the other parameters. */
  SpeciesSearch: { mode: 'browse' } | ({ mode: 'log' } & CatchEditorParams);
};

type StatsRoutes = {
  Stats: undefined;
  PersonalBests: undefined;
  ShareCatch: { catchId: string };
};

type TransferRoutes = {
  Import: undefined;
  ImportFile: PickedDocument;
  ImportPhotos: { images: PickedImage[] };
  Export: undefined;
};

type VideoRoutes = { VideoPlayer: { video: Video } };

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  ForecastRoutes &
  IdentifyRoutes &
  LogRoutes &
  MapRoutes &
  SpeciesRoutes &
  StatsRoutes &
  TransferRoutes &
  VideoRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends StackRoutes {}
  }
}
