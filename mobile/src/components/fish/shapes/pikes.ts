import type { FishShape } from '../fishShape';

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

const shortGar: FishShape = {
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

const muskellunge: FishShape = {
  ...pike,
  tail: ['forked', 31, 24],
};

const spottedGar: FishShape = {
  ...gar,
  back: '6,61! 20,58.5 38,55 58,50 100,47 150,48 184,53 206,54',
  belly: '8,64 22,65 40,67 62,71 104,74 150,73 184,68 206,66',
  eye: [39, 58.5, 2.6],
  gillX: 60,
  mouth: '7,62 22,62 36,62.8',
};

/** Pikes, gars, sturgeons and other fish with fins set far back. */
export const PIKE_SHAPES = {
  killifish,
  bowfin,
  snakehead,
  arowana,
  knifefish,
  pike,
  gar,
  shortGar,
  sturgeon,
  paddlefish,
  muskellunge,
  spottedGar,
};
