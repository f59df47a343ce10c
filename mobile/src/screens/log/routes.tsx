import type { Photo } from '@/domain/photo';

export interface CatchEditorParams {
  /** Edits this catch; omitted for a new one. */
  catchId?: string;
  speciesId?: string;
  speciesText?: string;
  photo?: Photo;
  /** "Log now, identify later": the catch starts as an unidentified fish. */
  isUnidentified?: boolean;
}

export type LogRoutes = {
  CatchEditor: CatchEditorParams | undefined;
  CatchDetail: { catchId: string };
};

export const logTab = null;
export const logScreens = null;
