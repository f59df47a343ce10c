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
  dorsalFins: [['triangle', 102, 130, 22]],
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
    ['triangle', 144, 166, 16],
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

const killifish: FishShape = {
  back: '14,55! 24,51 46,45 76,41 110,41 144,45 172,49 194,48',
  belly: '19,62 40,74 74,82 110,82 144,76 172,71 194,72',
  dorsalFins: [['round', 128, 158, 17]],
  ventralFins: [
    ['pelvic', 98, 110, 11],
    ['round', 134, 158, 17],
  ],
  pectoralFin: ['round', 24],
  tail: ['rounded', 36, 22],
  eye: [32, 55, 4.8],
  gillX: 60,
  mouth: '14,55 18,57 22,60',
  scaleSize: 6.6,
};

const bowfin: FishShape = {
  back: '8,61 15,54 36,47 66,43 104,42 144,44 178,48 202,49',
  belly: '13,67 34,75 68,80 106,80 144,77 178,73 202,71',
  dorsalFins: [['level', 78, 194, 11]],
  ventralFins: [
    ['pelvic', 104, 118, 12],
    ['round', 152, 172, 13],
  ],
  pectoralFin: ['round', 21],
  tail: ['rounded', 31, 20],
  eye: [24, 56, 2.8],
  gillX: 54,
  mouth: '8,62 20,63 33,66',
  scaleSize: 5.4,
};

const snakehead: FishShape = {
  ...bowfin,
  back: '6,60! 15,55 36,49 66,45 104,44 144,46 178,50 204,53',
  belly: '11,65 32,73 68,77 106,77 144,74 178,70 204,67',
  dorsalFins: [['level', 62, 196, 11]],
  ventralFins: [
    ['pelvic', 68, 78, 9],
    ['level', 116, 194, 10],
  ],
  tail: ['rounded', 30, 16],
  eye: [20, 57, 2.8],
  mouth: '7,60 18,63 31,67',
};

const arowana: FishShape = {
  ...bowfin,
  back: '8,50! 30,47 66,44 104,43 144,45 178,50 204,54',
  belly: '13,60 32,74 68,82 106,82 144,77 178,71 204,67',
  dorsalFins: [['round', 164, 196, 13]],
  ventralFins: [
    ['pelvic', 96, 106, 11],
    ['level', 136, 198, 13],
  ],
  pectoralFin: ['low', 34],
  tail: ['rounded', 28, 16],
  eye: [24, 54, 3.6],
  mouth: '9,50 17,59 28,68',
  barbels: ['9,50 5,47 2,47'],
  scaleSize: 9,
};

const knifefish: FishShape = {
  back: '10,68! 22,63 38,54 58,36 90,29 130,37 175,55 215,68',
  belly: '15,73 36,82 70,88 110,88 150,85 190,79 215,73',
  dorsalFins: [['pelvic', 118, 126, 13]],
  ventralFins: [['level', 62, 216, 11]],
  pectoralFin: ['round', 19],
  tail: ['rounded', 15, 8],
  eye: [24, 67, 3],
  gillX: 52,
  mouth: '10,69 18,71 28,74',
  scaleSize: 3.4,
};

const pike: FishShape = {
  back: '6,62! 16,58 34,51 58,46 100,44 145,45 176,51 192,54 204,53',
  belly: '10,65 30,71 60,76 104,78 146,76 176,70 192,67 204,68',
  dorsalFins: [['round', 156, 184, 18]],
  ventralFins: [
    ['pelvic', 110, 126, 14],
    ['round', 160, 184, 17],
  ],
  pectoralFin: ['low', 24],
  tail: ['lobed', 30, 22],
  eye: [35, 56, 3.2],
  gillX: 61,
  mouth: '6,62.5 22,63 38,65',
  scaleSize: 3.6,
};

const gar: FishShape = {
  back: '2,61! 22,59 42,56 60,51 100,48 150,49 184,53 206,54',
  belly: '4,63.5 24,64 44,66 64,70 104,73 150,72 184,68 206,66',
  dorsalFins: [['round', 178, 196, 14]],
  ventralFins: [
    ['pelvic', 118, 130, 12],
    ['round', 174, 194, 14],
  ],
  pectoralFin: ['low', 18],
  tail: ['rounded', 30, 15],
  eye: [48, 58.5, 2.6],
  gillX: 66,
  mouth: '3,62 24,61.7 44,62.5',
  scaleSize: 4.4,
};

const alligatorGar: FishShape = {
  ...gar,
  back: '4,61 10,58 34,54 58,48 100,44 150,46 184,52 206,53',
  belly: '8,65 32,68 62,74 104,77 150,75 184,69 206,67',
  eye: [38, 57, 2.5],
  gillX: 62,
  mouth: '4,62 20,62 38,63.5',
};

const sturgeon: FishShape = {
  back: '4,62! 18,59 36,51 60,46 96,45 136,49 172,55 196,57',
  belly: '14,66 36,70 64,74 100,75 138,72 172,67 196,64',
  dorsalFins: [
    ['spinyLevel', 58, 152, 4],
    ['shark', 158, 180, 14],
  ],
  ventralFins: [
    ['pelvic', 134, 148, 10],
    ['shark', 164, 180, 11],
  ],
  pectoralFin: ['shark', 22],
  tail: ['shark', 40, 25],
  eye: [34, 57, 2.1],
  gillX: 56,
  mouth: '32,69 37,67.5 42,70',
  barbels: ['17,66 17,70 16,73', '22,67 22,71 21,75'],
  scuteDepths: [0.1, 0.48, 0.88],
};

const paddlefish: FishShape = {
  ...sturgeon,
  back: '2,57 8,55 34,57 56,54 80,46 110,44 144,49 176,55 198,57',
  belly: '7,60 34,61 56,63 78,73 110,77 144,73 176,67 198,64',
  dorsalFins: [['shark', 146, 170, 17]],
  ventralFins: [
    ['pelvic', 128, 142, 11],
    ['shark', 156, 178, 15],
  ],
  tail: ['smoothCrescent', 36, 28],
  eye: [58, 58, 1.8],
  gillX: 96,
  mouth: '57,63 68,64 79,68',
  barbels: undefined,
  scuteDepths: undefined,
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
  killifish,
  bowfin,
  snakehead,
  arowana,
  knifefish,
  pike,
  gar,
  alligatorGar,
  sturgeon,
  paddlefish,
};
