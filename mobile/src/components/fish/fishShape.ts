import type { FinKind, PectoralKind, TailKind } from './finProfiles';

/** Points as `"x,y x,y! x,y"` on a 240 x 120 canvas, joined by a smooth curve; `!` is a corner. */
type Curve = string;

export type Fin = [kind: FinKind, startX: number, endX: number, height: number];

/** One kind of fish, facing left. docs/species.md explains how to add one. */
export interface FishShape {
  /** From the snout to the base of the tail. */
  back: Curve;
  /** From behind the snout to the base of the tail. Omit it to mirror `back` about y = 60. */
  belly?: Curve;
  dorsalFins?: Fin[];
  ventralFins?: Fin[];
  pectoralFin?: [kind: PectoralKind, length: number];
  tail?: [kind: TailKind, length: number, halfHeight: number];
  /** Free outlines in the fin color, behind the body. */
  extraFins?: Curve[];
  eye: [x: number, y: number, radius: number];
  secondEye?: [x: number, y: number, radius: number];
  /** The rear edge of the head. */
  gillX: number;
  /** Default: `cover`. */
  gill?: 'cover' | 'slits' | 'none';
  mouth?: Curve;
  /** Points as `"x,depth"`, where depth runs from 0 (back) to 1 (belly). Default: a gentle slope. */
  lateralLine?: Curve;
  barbels?: Curve[];
  /** Thin lines on the body. */
  creases?: Curve[];
  /** Rows of bony plates, as depths from 0 (back) to 1 (belly). */
  scuteDepths?: number[];
  scaleSize?: number;
  /** Default: `side`, from back to belly. `top` has no belly; `bands` follows a winding body. */
  shading?: 'side' | 'top' | 'bands';
  /** Right-eyed flatfish face right when their eyed side is shown. */
  isMirrored?: boolean;
}
