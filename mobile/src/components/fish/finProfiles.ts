export interface FinProfile {
  /** x runs from 0 to 1 along the base and y from 0 to 1 outwards. */
  outline: string;
  /** How far the fin leans towards the tail, per unit of height. */
  sweep: number;
  /** `spines` and `plumes` notch the outline; `finlets` cut it into separate triangles. */
  texture: 'rays' | 'smooth' | 'spines' | 'plumes' | 'finlets';
}

const LEVEL_OUTLINE = '0,0! .03,.7 .12,.96 .3,1 .5,1 .7,1 .88,.96 .98,.65 1,0!';
const PEAKED_OUTLINE = '0,.45! .14,.85 .32,1 .6,.85 1,.35!';

export const FIN_PROFILES = {
  spiny: { outline: PEAKED_OUTLINE, sweep: 0.35, texture: 'spines' },
  spinyLevel: { outline: '0,.4! .12,.8 .3,1 .65,1 1,.9!', sweep: 0.35, texture: 'spines' },
  spinyFront: { outline: '0,.9! .12,1 .35,.62 .65,.35 1,.2!', sweep: 0.4, texture: 'spines' },
  plumes: { outline: '0,.6! .2,.95 .45,1 .75,.9 1,.6!', sweep: 0.45, texture: 'plumes' },
  finlets: { outline: '0,1! 1,.8!', sweep: 1, texture: 'finlets' },
  round: { outline: '0,0! .04,.6 .25,.97 .6,1 .92,.72 1,.35 .94,0!', sweep: 0.3, texture: 'rays' },
  triangle: {
    outline: '0,0! .02,.55 .12,1! .55,.72 1,.36! .95,0!',
    sweep: 0.45,
    texture: 'rays',
  },
  sloped: {
    outline: '0,0! .02,.6 .08,1! .25,.62 .6,.47 1,.4! .99,0!',
    sweep: 0.4,
    texture: 'rays',
  },
  sickle: {
    outline: '0,0! -.03,.55 .02,1! .1,.55 .22,.27 .55,.17 1,.15! 1,0!',
    sweep: 0.8,
    texture: 'rays',
  },
  blade: { outline: '0,0! -.12,.55 .05,1! .45,.5 .8,.16 1,0!', sweep: 0.7, texture: 'rays' },
  level: { outline: LEVEL_OUTLINE, sweep: 0.4, texture: 'rays' },
  fringe: {
    outline: '0,0! .08,.45 .28,.82 .55,1 .8,.85 .95,.5 1,0!',
    sweep: 0.15,
    texture: 'rays',
  },
  trailing: {
    outline: '0,0! .05,.45 .35,.75 .7,.95 1.15,1.1! 1.05,.55 .95,0!',
    sweep: 0.5,
    texture: 'rays',
  },
  pelvic: { outline: '0,0! -.05,.5 .25,1! .85,.75 1.1,.4 .8,0!', sweep: 0.65, texture: 'rays' },
  shark: {
    outline: '0,0! .12,.55 .42,1! .55,.5 .72,.2 1.05,.08! .9,0!',
    sweep: 0.35,
    texture: 'smooth',
  },
  adipose: { outline: '0,0! .15,.7 .55,1 .9,.75 .85,0!', sweep: 0.5, texture: 'smooth' },
} satisfies Record<string, FinProfile>;

export interface TailProfile {
  /** From the upper to the lower lobe: x from 0 to 1 along the length, y from -1 to 1. */
  outline: string;
  hasRays: boolean;
}

export const TAIL_PROFILES = {
  rounded: { outline: '.3,-.75 .65,-1 .92,-.62 1,0 .92,.62 .65,1 .3,.75', hasRays: true },
  square: { outline: '.45,-.75 .92,-1! 1,-.5 1,0 1,.5 .92,1! .45,.75', hasRays: true },
  notched: { outline: '.45,-.78 .9,-1 1,-.7 .84,0 1,.7 .9,1 .45,.78', hasRays: true },
  concave: { outline: '.45,-.72 1,-1! .88,-.5 .76,0 .88,.5 1,1! .45,.72', hasRays: true },
  forked: { outline: '.45,-.7 1,-1! .8,-.45 .48,0! .8,.45 1,1! .45,.7', hasRays: true },
  lobed: { outline: '.45,-.78 .92,-1 .95,-.62 .55,0! .95,.62 .92,1 .45,.78', hasRays: true },
  crescent: { outline: '.35,-.58 1,-1! .62,-.45 .42,0 .62,.45 1,1! .35,.58', hasRays: true },
  lyre: { outline: '.4,-.8 1,-1! .66,-.58 .58,0 .66,.58 1,1! .4,.8', hasRays: true },
  pointed: { outline: '.35,-1 .7,-.7 1,0! .7,.7 .35,1', hasRays: true },
  shark: {
    outline: '.45,-.62 1,-1! .96,-.72! .86,-.7! .58,-.26 .4,.08! .5,.66! .2,.42',
    hasRays: false,
  },
  lowShark: {
    outline: '.5,-.6 1,-.9! .98,-.3! .82,-.3! .55,.3 .3,1! .12,.65',
    hasRays: false,
  },
  thresher: {
    outline: '.25,-.5 .6,-.86 1,-1! .62,-.68 .3,-.25 .16,.06! .17,.42! .06,.27',
    hasRays: false,
  },
  smoothCrescent: {
    outline: '.4,-.62 1,-1! .72,-.45 .48,0! .66,.4 .85,.82! .36,.52',
    hasRays: false,
  },
} satisfies Record<string, TailProfile>;

export interface PectoralProfile {
  /** x runs from 0 at the base to 1 at the tip; y is in the same unit. */
  outline: string;
  /** Where the base sits, from 0 (back) to 1 (belly). */
  depth: number;
  angleDegrees: number;
  hasRays: boolean;
}

const PADDLE_OUTLINE = '0,-.1! .45,-.2 .88,-.16 1,.03 .8,.22 .4,.22 0,.1!';

export const PECTORAL_PROFILES = {
  round: { outline: PADDLE_OUTLINE, depth: 0.64, angleDegrees: 10, hasRays: true },
  low: {
    outline: '0,-.09! .5,-.17 1,-.08! .85,.16 .45,.2 0,.09!',
    depth: 0.84,
    angleDegrees: 26,
    hasRays: true,
  },
  pointed: {
    outline: '0,-.07! .45,-.14 1,-.08! .6,.1 .25,.16 0,.07!',
    depth: 0.6,
    angleDegrees: 6,
    hasRays: true,
  },
  sickle: {
    outline: '0,-.05! .4,-.1 1,0! .5,.03 .18,.1 0,.06!',
    depth: 0.54,
    angleDegrees: 4,
    hasRays: true,
  },
  fan: {
    outline: '0,-.14! .4,-.36 .82,-.34 1,0 .8,.36 .4,.38 0,.14!',
    depth: 0.68,
    angleDegrees: 16,
    hasRays: true,
  },
  shark: {
    outline: '-.12,.2! .4,.17 1,-.1! .55,-.17 .2,-.27!',
    depth: 0.8,
    angleDegrees: 52,
    hasRays: false,
  },
} satisfies Record<string, PectoralProfile>;

export type FinKind = keyof typeof FIN_PROFILES;
export type TailKind = keyof typeof TAIL_PROFILES;
export type PectoralKind = keyof typeof PECTORAL_PROFILES;
