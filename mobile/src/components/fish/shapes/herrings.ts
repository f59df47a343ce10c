import type { FishShape } from '../fishShape';

const herring: FishShape = {
  back: '10,58! 19,53 40,46 68,41 100,40 134,44 164,52 184,55 197,55',
  belly: '14,64 36,75 68,82 102,83 136,78 164,70 184,66 197,66',
  dorsalFins: [['triangle', 96, 122, 16]],
  ventralFins: [
    ['pelvic', 104, 116, 10],
    ['sloped', 150, 180, 9],
  ],
  pectoralFin: ['low', 22],
  tail: ['forked', 36, 25],
  eye: [26, 56, 4.4],
  gillX: 53,
  mouth: '10,58 16,62 23,66',
  scaleSize: 6,
};

const shad: FishShape = {
  ...herring,
  back: '14,60! 22,53 42,43 70,35 100,33 134,40 164,51 184,55 196,54',
  belly: '18,66 38,80 68,90 102,92 136,84 164,72 184,67 196,68',
  dorsalFins: [['triangle', 94, 122, 19]],
  ventralFins: [
    ['pelvic', 96, 108, 10],
    ['sloped', 140, 180, 11],
  ],
  tail: ['forked', 38, 29],
  eye: [30, 56, 4.4],
  gillX: 60,
  mouth: '14,60 20,63 27,67',
};

const tarpon: FishShape = {
  ...herring,
  back: '8,54! 20,52 42,46 70,40 102,38 136,43 166,51 186,54 198,53',
  belly: '10,62 32,76 68,83 102,84 136,80 166,72 186,68 198,69',
  dorsalFins: [['blade', 108, 132, 23]],
  ventralFins: [
    ['pelvic', 96, 110, 13],
    ['sickle', 146, 182, 19],
  ],
  pectoralFin: ['low', 29],
  tail: ['forked', 37, 32],
  extraFins: ['128,42! 142,38 158,40! 142,40 130,44!'],
  eye: [26, 56, 4.2],
  gillX: 57,
  mouth: '9,54 18,62 30,70',
  scaleSize: 9,
};

const bonefish: FishShape = {
  ...herring,
  back: '8,65! 18,57 40,47 68,42 100,41 134,45 164,52 184,55 196,55',
  belly: '15,68 38,74 68,79 102,80 136,77 164,70 184,66 196,66',
  dorsalFins: [['triangle', 92, 120, 21]],
  ventralFins: [
    ['pelvic', 112, 125, 12],
    ['triangle', 166, 178, 10],
  ],
  tail: ['forked', 39, 31],
  eye: [30, 57, 3.7],
  gillX: 55,
  mouth: '13,67 18,66.5 24,68',
  scaleSize: 4.6,
};

const ladyfish: FishShape = {
  ...bonefish,
  back: '6,61! 16,56 40,49 68,46 100,45 134,47 164,53 184,56 197,56',
  belly: '12,65 36,72 68,75 102,76 136,74 164,68 184,65 197,65',
  dorsalFins: [['blade', 102, 126, 20]],
  eye: [22, 58, 3.8],
  gillX: 50,
  mouth: '6,61.5 17,63 29,66',
  scaleSize: 3.6,
};

const mullet: FishShape = {
  back: '10,60 16,54 38,47 68,42 100,41 134,44 164,50 186,53 200,52',
  belly: '15,66 36,75 68,81 102,82 136,78 164,72 186,68 200,69',
  dorsalFins: [
    ['spinyFront', 98, 118, 17],
    ['blade', 146, 168, 16],
  ],
  ventralFins: [
    ['pelvic', 78, 92, 13],
    ['blade', 142, 166, 16],
  ],
  pectoralFin: ['pointed', 26],
  tail: ['concave', 33, 25],
  eye: [24, 57, 3.9],
  gillX: 53,
  mouth: '10,61 14,62 19,64',
  scaleSize: 6.4,
};

const silverside: FishShape = {
  ...mullet,
  back: '10,60! 17,56 38,50 68,46 100,45 134,47 164,53 186,56 200,55',
  belly: '15,64 36,72 68,76 102,77 136,74 164,68 186,65 200,66',
  dorsalFins: [
    ['spinyFront', 108, 122, 10],
    ['triangle', 146, 166, 13],
  ],
  ventralFins: [
    ['pelvic', 86, 97, 10],
    ['sloped', 132, 172, 13],
  ],
  tail: ['forked', 32, 20],
  eye: [25, 58, 4.4],
  gillX: 50,
  scaleSize: 5,
};

const hickoryShad: FishShape = {
  ...shad,
  back: '16,58! 24,53 42,45 70,38 100,36 134,42 164,51 184,55 196,54',
  belly: '10,56! 17,67 38,79 68,87 102,88 136,82 164,72 184,67 196,68',
  mouth: '15,58 21,63 27,68',
};

const alewife: FishShape = {
  ...shad,
  eye: [30, 56, 6],
};

const threadfinShad: FishShape = {
  ...shad,
  extraFins: ['119,37! 138,31 160,35! 138,33.5 122,39!'],
};

const gizzardShad: FishShape = {
  ...threadfinShad,
  back: '14,62 19,53 42,42 70,34 100,32 134,40 164,51 184,55 196,54',
  belly: '19,69 38,81 68,90 102,92 136,84 164,72 184,67 196,68',
  mouth: '16,66.5 21,66 26,68',
};

const sandeel: FishShape = {
  ...ladyfish,
  back: '8,60! 22,57 44,54 76,53 110,53 150,54 186,57 210,58',
  belly: '4,61! 20,65 44,67 76,68 110,68 150,67 186,64 210,63',
  dorsalFins: [['level', 62, 200, 5]],
  ventralFins: [['level', 140, 200, 5]],
  pectoralFin: ['low', 14],
  tail: ['forked', 22, 11],
  eye: [25, 59.5, 2.2],
  gillX: 46,
  mouth: '8,60.5 14,62 21,63',
  scaleSize: undefined,
};

/** Silvery shoaling fish. */
export const HERRING_SHAPES = {
  herring,
  shad,
  tarpon,
  bonefish,
  ladyfish,
  mullet,
  silverside,
  hickoryShad,
  alewife,
  threadfinShad,
  gizzardShad,
  sandeel,
};
