import type { FishShape } from '../fishShape';

const shark: FishShape = {
  back: '6,61! 18,55 44,47 78,43 112,44 146,50 176,56 194,57',
  belly: '16,66 44,73 80,77 114,76 148,70 176,65 194,64',
  dorsalFins: [
    ['shark', 84, 116, 27],
    ['shark', 160, 172, 8],
  ],
  ventralFins: [
    ['shark', 130, 146, 10],
    ['shark', 162, 174, 8],
  ],
  pectoralFin: ['shark', 36],
  tail: ['shark', 42, 37],
  eye: [26, 58, 2.1],
  gillX: 62,
  gill: 'slits',
  mouth: '20,67 28,66 36,68',
};

const bullShark: FishShape = {
  ...shark,
  back: '8,61 16,54 44,44 78,39 112,40 146,48 176,55 194,56',
  belly: '16,68 44,77 80,82 114,81 148,73 176,66 194,65',
  eye: [23, 57, 1.8],
  mouth: '17,68 26,67 35,70',
};

const mackerelShark: FishShape = {
  ...shark,
  back: '6,60! 20,53 46,44 80,39 114,41 148,48 178,56 200,57',
  belly: '18,67 46,77 82,82 116,80 150,72 178,65 200,63',
  dorsalFins: [
    ['shark', 86, 118, 27],
    ['shark', 176, 183, 5],
  ],
  ventralFins: [
    ['shark', 138, 151, 8],
    ['shark', 178, 185, 5],
  ],
  tail: ['smoothCrescent', 32, 39],
  eye: [26, 56, 2.4],
  gillX: 68,
  mouth: '20,68 30,67 41,70',
};

const thresherShark: FishShape = {
  ...shark,
  back: '4,69! 13,63 32,56 58,53 84,55 110,61 130,65 142,65',
  belly: '12,74 32,81 60,84 86,83 110,77 130,73 142,72',
  dorsalFins: [
    ['shark', 60, 82, 21],
    ['shark', 124, 130, 4],
  ],
  ventralFins: [
    ['shark', 96, 110, 9],
    ['shark', 128, 133, 4],
  ],
  pectoralFin: ['shark', 33],
  tail: ['thresher', 96, 52],
  eye: [18, 66, 2.4],
  gillX: 46,
  mouth: '14,75 20,74 26,76',
};

const hammerhead: FishShape = {
  ...shark,
  back: '10,60 11,44 15,38! 22,40! 24,51! 46,49 78,45 112,45 146,50 176,56 194,57',
  belly: '11,76 15,82! 22,80! 24,69! 46,72 80,76 114,75 148,70 176,65 194,64',
  dorsalFins: [
    ['shark', 80, 108, 34],
    ['shark', 160, 172, 9],
  ],
  eye: [17, 42, 2],
  secondEye: [17, 78, 2],
  mouth: undefined,
};

const dogfish: FishShape = {
  ...shark,
  back: '6,62! 18,57 44,51 78,48 112,49 146,53 176,57 196,58',
  belly: '16,66 44,71 80,74 114,73 148,68 176,65 196,63',
  dorsalFins: [
    ['shark', 78, 104, 18],
    ['shark', 146, 166, 13],
  ],
  ventralFins: [['shark', 120, 138, 9]],
  pectoralFin: ['shark', 27],
  tail: ['shark', 40, 24],
  eye: [26, 59, 2.7],
  gillX: 58,
  mouth: '21,67 27,66 33,68',
};

const sandTiger: FishShape = {
  ...bullShark,
  back: '6,60! 20,55 46,46 84,40 116,42 148,49 176,56 194,57',
  dorsalFins: [
    ['shark', 102, 128, 19],
    ['shark', 150, 170, 16],
  ],
  ventralFins: [
    ['shark', 126, 144, 14],
    ['shark', 158, 176, 13],
  ],
  pectoralFin: ['shark', 29],
  tail: ['shark', 44, 27],
  eye: [25, 57, 1.8],
  mouth: '17,66 27,65 39,69',
};

const catshark: FishShape = {
  back: '6,62 13,56 40,50 74,47 108,48 142,53 172,57 192,58',
  belly: '13,67 42,73 78,75 112,73 144,68 172,65 192,64',
  dorsalFins: [
    ['shark', 110, 134, 17],
    ['shark', 150, 170, 13],
  ],
  ventralFins: [
    ['shark', 100, 120, 11],
    ['shark', 160, 178, 8],
  ],
  pectoralFin: ['shark', 26],
  tail: ['lowShark', 46, 13],
  eye: [23, 57, 2.3],
  gillX: 56,
  gill: 'slits',
  mouth: '11,66 18,65.5 25,67',
};

const hornShark: FishShape = {
  ...catshark,
  back: '8,66 14,55 30,44 60,41 100,45 142,53 172,57 194,58',
  belly: '14,72 42,77 78,78 112,75 144,69 172,65 194,64',
  dorsalFins: [
    ['shark', 68, 96, 23],
    ['shark', 134, 156, 17],
  ],
  pectoralFin: ['shark', 33],
  tail: ['shark', 38, 24],
  eye: [29, 51, 2.6],
  mouth: '9,69 16,69 23,71',
};

const sevengillShark: FishShape = {
  ...catshark,
  dorsalFins: [['shark', 146, 168, 14]],
  ventralFins: [
    ['shark', 122, 142, 9],
    ['shark', 162, 176, 7],
  ],
  tail: ['lowShark', 50, 17],
  mouth: '13,67 24,65.5 36,68',
};

const whaleShark: FishShape = {
  ...bullShark,
  back: '6,60 12,54 44,46 78,41 112,42 146,49 176,55 196,56',
  belly: '11,66 44,76 80,80 114,79 148,72 176,66 196,65',
  dorsalFins: [
    ['shark', 108, 134, 20],
    ['shark', 166, 178, 8],
  ],
  tail: ['smoothCrescent', 36, 38],
  eye: [20, 58, 1.6],
  gillX: 66,
  mouth: '6,61 12,62 19,63',
  creases: ['70,50 130,51 190,58', '70,58 130,58 190,61'],
};

const sandbarShark: FishShape = {
  ...bullShark,
  dorsalFins: [
    ['shark', 68, 106, 37],
    ['shark', 160, 172, 8],
  ],
};

const spinnerShark: FishShape = {
  ...shark,
  back: '2,61! 18,56 44,49 78,45 112,45 146,50 176,56 194,57',
  dorsalFins: [
    ['shark', 98, 124, 21],
    ['shark', 160, 172, 7],
  ],
};

const tope: FishShape = {
  ...dogfish,
  dorsalFins: [
    ['shark', 80, 106, 20],
    ['shark', 160, 171, 7],
  ],
  ventralFins: [
    ['shark', 122, 138, 9],
    ['shark', 161, 172, 6],
  ],
};

const smoothHound: FishShape = {
  ...dogfish,
  dorsalFins: [
    ['shark', 76, 104, 19],
    ['shark', 146, 170, 16],
  ],
  ventralFins: [
    ['shark', 116, 134, 9],
    ['shark', 160, 172, 7],
  ],
};

const spurdog: FishShape = {
  ...dogfish,
  extraFins: ['75,49! 80,36! 79,49!', '143,53! 148,41! 147,54!'],
};

const chimaera: FishShape = {
  back: '10,62 16,51 36,42 64,40 100,45 140,53 180,58 232,60',
  belly: '18,71 38,78 66,80 100,75 140,67 180,62.5 232,61',
  dorsalFins: [
    ['shark', 56, 80, 28],
    ['level', 88, 180, 6],
  ],
  ventralFins: [['shark', 108, 126, 14]],
  pectoralFin: ['shark', 38],
  eye: [30, 54, 5.4],
  gillX: 52,
  mouth: '17,69 23,68 29,70',
};

const elephantfish: FishShape = {
  ...smoothHound,
  back: '4,66 8,59 22,53 44,46 72,44 108,47 146,53 176,57 196,58',
  belly: '5,73! 11,72! 12,66! 24,69 46,75 80,77 114,74 148,68 176,65 196,63',
  dorsalFins: [
    ['shark', 58, 82, 27],
    ['shark', 122, 152, 17],
  ],
  pectoralFin: ['shark', 38],
  eye: [32, 56, 3.8],
  gillX: 52,
  gill: 'cover',
  mouth: '22,68 27,67 33,69',
};

/** Sharks. */
export const SHARK_SHAPES = {
  shark,
  bullShark,
  mackerelShark,
  thresherShark,
  hammerhead,
  dogfish,
  sandTiger,
  catshark,
  hornShark,
  sevengillShark,
  whaleShark,
  sandbarShark,
  spinnerShark,
  tope,
  smoothHound,
  spurdog,
  chimaera,
  elephantfish,
};
