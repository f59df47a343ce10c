import type { Coordinates } from '../geo/geo';

export const MAX_PHOTO_SIDE_PX = 1280;
export const JPEG_QUALITY = 0.8;

export interface Size {
  width: number;
  height: number;
}

export interface CropRectangle extends Size {
  originX: number;
  originY: number;
}

/** The camera's wall clock as `YYYY-MM-DDTHH:mm:ss`, with its UTC offset when the photo has one. */
export interface CaptureTime {
  localTime: string;
  utcOffsetMinutes: number | null;
}

/** An upright JPEG of at most MAX_PHOTO_SIDE_PX without metadata, in temporary storage. */
export interface Photo extends Size {
  uri: string;
  source: 'camera' | 'gallery';
  /** The phone's position for a camera photo; the EXIF position for a gallery photo. */
  position: Coordinates | null;
  /** The phone's clock for a camera photo; the EXIF time for a gallery photo. */
  captureTime: CaptureTime | null;
  /** The hash of the file that this photo was first stored as; links it to its identification. */
  digest?: string;
}

/** Scales `size` down to a longest side of `maxSide`; never enlarges. */
export function fitWithin(size: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
