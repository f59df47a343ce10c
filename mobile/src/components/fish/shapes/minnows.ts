import type { FishShape } from '../fishShape';

const carp: FishShape = {
  back: '14,66 20,57 38,43 64,31 96,27 132,34 164,46 184,50 198,49',
  belly: '18,72 38,81 68,89 102,91 136,86 164,76 184,72 198,73',
  dorsalFins: [['sloped', 92, 166, 21]],
  ventralFins: [
    ['pelvic', 92, 110, 17],
    ['triangle', 148, 170, 19],
  ],
  pectoralFin: ['low', 28],
  tail: ['lobed', 35, 29],
  eye: [33, 58, 3.4],
  gillX: 61,
  mouth: '14,68 19,68.5 24,70',
  barbels: ['22,70 25,76 24,82', '17,69 16,73 14,76'],
  scaleSize: 8,
};

const crucian: FishShape = {
  ...carp,
  back: '20,62 27,54 44,40 70,27 100,23 134,31 164,45 182,49 196,48',
  belly: '24,68 42,81 70,93 102,96 136,90 164,77 182,73 196,74',
  tail: ['notched', 35, 27],
  eye: [38, 56, 3.8],
  gillX: 65,
  mouth: '20,62.5 24,64 28,66',
  barbels: undefined,
  scaleSize: 7,
};

const tench: FishShape = {
  ...carp,
  back: '12,62 19,55 38,45 66,36 98,34 132,38 164,46 184,48 200,47',
  belly: '16,68 38,78 68,85 102,87 136,84 164,77 184,74 200,75',
  dorsalFins: [['round', 106, 136, 22]],
  ventralFins: [
    ['round', 98, 118, 18],
    ['round', 148, 172, 18],
  ],
  tail: ['square', 32, 25],
  eye: [30, 56, 2.8],
  mouth: '12,63 17,64 21,66',
  barbels: ['20,66 21,69 20,72'],
  scaleSize: 3.4,
};

const barbel: FishShape = {
  back: '8,66 15,59 36,49 66,41 98,38 132,43 164,51 186,55 200,54',
  belly: '14,71 36,76 68,81 102,82 136,78 164,72 186,68 200,69',
  dorsalFins: [['triangle', 94, 120, 23]],
  ventralFins: [
    ['pelvic', 100, 116, 16],
    ['triangle', 152, 170, 18],
  ],
  pectoralFin: ['low', 27],
  tail: ['forked', 34, 26],
  eye: [32, 57, 2.8],
  gillX: 56,
  mouth: '11,69.5 17,69 22,71',
  barbels: ['21,71 24,77 23,83', '12,69 11,74 8,78'],
  scaleSize: 5,
};

const sucker: FishShape = {
  ...barbel,
  dorsalFins: [['triangle', 92, 124, 20]],
  eye: [32, 57, 3.3],
  mouth: '11,70 14,73 20,73 21,70',
  barbels: undefined,
  scaleSize: 6,
};

const buffalo: FishShape = {
  ...carp,
  dorsalFins: [['sickle', 94, 168, 26]],
  mouth: '15,70 19,71 24,71',
  barbels: undefined,
  scaleSize: 7,
};

const roach: FishShape = {
  back: '14,61! 21,55 40,45 68,35 100,32 134,39 164,50 184,54 197,53',
  belly: '18,66 38,76 68,85 102,88 136,82 164,72 184,67 197,68',
  dorsalFins: [['triangle', 96, 124, 22]],
  ventralFins: [
    ['pelvic', 96, 112, 17],
    ['triangle', 142, 168, 16],
  ],
  pectoralFin: ['low', 25],
  tail: ['forked', 36, 27],
  eye: [30, 57, 4.2],
  gillX: 55,
  mouth: '14,61.5 18,62.5 22,64',
  scaleSize: 6.4,
};

const chub: FishShape = {
  back: '8,61 15,55 36,47 66,41 100,39 134,43 164,51 186,54 200,53',
  belly: '13,66 34,75 66,81 102,83 136,79 164,72 186,68 200,69',
  dorsalFins: [['triangle', 104, 128, 20]],
  ventralFins: [
    ['pelvic', 98, 114, 15],
    ['round', 144, 166, 15],
  ],
  pectoralFin: ['low', 24],
  tail: ['lobed', 33, 23],
  eye: [25, 56, 3.5],
  gillX: 54,
  mouth: '8,61.5 15,63 22,66',
  scaleSize: 6.6,
};

const minnow: FishShape = {
  back: '10,60! 17,55 36,48 66,43 98,42 132,46 164,53 184,55 198,54',
  belly: '15,65 34,73 66,78 100,79 134,75 164,68 184,66 198,67',
  dorsalFins: [['triangle', 100, 124, 20]],
  ventralFins: [
    ['pelvic', 94, 108, 13],
    ['triangle', 136, 160, 15],
  ],
  pectoralFin: ['low', 22],
  tail: ['forked', 35, 22],
  eye: [25, 57, 4.6],
  gillX: 50,
  mouth: '10,60.5 14,62 19,64',
  scaleSize: 5.2,
};

const bream: FishShape = {
  back: '22,64 29,57 46,46 70,29 104,21 136,33 165,51 180,55 192,54',
  belly: '26,69 44,80 72,94 106,98 138,88 165,72 180,67 192,68',
  dorsalFins: [['triangle', 108, 132, 23]],
  ventralFins: [
    ['pelvic', 88, 104, 14],
    ['sickle', 124, 174, 22],
  ],
  pectoralFin: ['low', 28],
  tail: ['forked', 38, 30],
  eye: [38, 59, 3.9],
  gillX: 63,
  mouth: '22,65.5 26,66 30,68',
  scaleSize: 5.4,
};

const bigheadCarp: FishShape = {
  ...chub,
  back: '10,60 18,53 40,43 70,35 102,33 136,40 164,50 186,54 200,53',
  belly: '14,67 36,80 68,88 102,90 136,84 164,73 186,68 200,69',
  tail: ['forked', 34, 27],
  eye: [29, 65, 3],
  gillX: 66,
  mouth: '10,59 15,63 20,69',
  scaleSize: 3.4,
};

const tigerfish: FishShape = {
  ...roach,
  back: '8,60! 18,54 40,46 68,39 100,37 134,42 164,51 184,54 197,53',
  belly: '12,66 36,77 68,83 102,84 136,80 164,71 184,67 197,68',
  dorsalFins: [
    ['triangle', 96, 120, 24],
    ['adipose', 168, 178, 6],
  ],
  eye: [31, 54, 3.5],
  gillX: 58,
  mouth: '8,61! 12,59! 14,64! 17,60! 20,66! 23,62! 26,67! 32,67!',
};

const crucianCarp: FishShape = {
  ...crucian,
  dorsalFins: [['round', 98, 166, 19]],
  tail: ['square', 33, 26],
};

const rudd: FishShape = {
  ...roach,
  back: '14,57! 22,53 40,45 68,34 100,30 134,37 164,50 184,54 197,53',
  belly: '17,64 38,77 68,87 102,90 136,83 164,72 184,67 197,68',
  dorsalFins: [['triangle', 120, 144, 21]],
  ventralFins: [
    ['pelvic', 92, 108, 17],
    ['triangle', 142, 168, 17],
  ],
  mouth: '14,57.5 18,61 21,65',
};

const ide: FishShape = {
  ...roach,
  dorsalFins: [['triangle', 104, 130, 21]],
  scaleSize: 4.6,
};

const silverBream: FishShape = {
  ...bream,
  eye: [38, 59, 5.6],
  scaleSize: 7,
};

const bigmouthBuffalo: FishShape = {
  ...buffalo,
  back: '14,60! 21,54 38,44 64,35 96,32 132,37 164,47 184,50 198,49',
  belly: '17,68 38,81 68,88 102,90 136,86 164,76 184,72 198,73',
  mouth: '14,60.5 19,65 25,71',
};

const blackBuffalo: FishShape = {
  ...bigmouthBuffalo,
  back: '14,66 20,57 38,45 64,36 96,33 132,38 164,47 184,50 198,49',
  belly: carp.belly,
  mouth: buffalo.mouth,
};

const gudgeon: FishShape = {
  ...barbel,
  eye: [32, 56, 4],
  barbels: ['21,71 24,77 23,83'],
};

const loach: FishShape = {
  ...barbel,
  back: '8,64 15,57 36,51 66,48 98,47 132,49 164,52 186,54 204,53',
  belly: '14,69 36,73 68,75 102,75 136,73 164,70 186,68 204,69',
  dorsalFins: [['round', 104, 126, 17]],
  tail: ['square', 28, 16],
  eye: [28, 58, 2.4],
  gillX: 48,
  mouth: '10,67.5 15,67 20,69',
  barbels: ['19,69 23,75 23,81', '14,68 14,74 12,79', '10,67 7,72 3,75'],
  scaleSize: undefined,
};

/** Carps, minnows, suckers and other soft-finned freshwater fish. */
export const MINNOW_SHAPES = {
  carp,
  crucian,
  tench,
  barbel,
  sucker,
  buffalo,
  roach,
  chub,
  minnow,
  bream,
  bigheadCarp,
  tigerfish,
  crucianCarp,
  rudd,
  ide,
  silverBream,
  bigmouthBuffalo,
  blackBuffalo,
  gudgeon,
  loach,
};
