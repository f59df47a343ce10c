import type { CropRectangle, Size } from '../photo/photo';

const MAX_CROP_ZOOM = 3;

/** The photo under the square frame. Offsets are fractions of the frame's side, from its center. */
export interface CropView {
  zoom: number;
  offsetX: number;
  offsetY: number;
}

/** At zoom 1 the photo's longest side spans the frame, so a long fish keeps head and tail. */
export const WHOLE_PHOTO_VIEW: CropView = { zoom: 1, offsetX: 0, offsetY: 0 };

/** Keeps the frame covered along each axis on which the photo is long enough to cover it. */
export function clampCropView(view: CropView, photo: Size): CropView {
  'worklet';
  const zoom = Math.min(MAX_CROP_ZOOM, Math.max(1, view.zoom));
  const longestSide = Math.max(photo.width, photo.height);
  const clampOffset = (offset: number, side: number) => {
    const maxOffset = Math.max(0, ((zoom * side) / longestSide - 1) / 2);
    return Math.min(maxOffset, Math.max(-maxOffset, offset));
  };
  return {
    zoom,
    offsetX: clampOffset(view.offsetX, photo.width),
    offsetY: clampOffset(view.offsetY, photo.height),
  };
}

/** Zooms about the frame's center. */
export function zoomCropView(view: CropView, factor: number, photo: Size): CropView {
  'worklet';
  const { zoom } = clampCropView({ ...view, zoom: view.zoom * factor }, photo);
  const ratio = zoom / view.zoom;
  return clampCropView(
    { zoom, offsetX: view.offsetX * ratio, offsetY: view.offsetY * ratio },
    photo,
  );
}

/** The part of the photo inside the frame, in whole pixels and without padding. */
export function getCropRectangle(view: CropView, photo: Size): CropRectangle {
  const frameSidePx = Math.max(photo.width, photo.height) / view.zoom;
  const getRange = (side: number, offset: number) => {
    const length = Math.max(1, Math.min(side, Math.round(frameSidePx)));
    const origin = Math.round((side - length) / 2 - offset * frameSidePx);
    return { length, origin: Math.max(0, Math.min(side - length, origin)) };
  };
  const horizontal = getRange(photo.width, view.offsetX);
  const vertical = getRange(photo.height, view.offsetY);
  return {
    originX: horizontal.origin,
    originY: vertical.origin,
    width: horizontal.length,
    height: vertical.length,
  };
}
