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

const stingray: FishShape = {
  back: '14,60! 26,48 46,26 64,11 78,14 98,34 114,50! 130,56 170,58 232,59.6',
  extraFins: ['104,42! 122,44 126,54 112,58!', '104,78! 122,76 126,66 112,62!'],
  eye: [42, 54, 2.3],
  secondEye: [42, 66, 2.3],
  gillX: 54,
  gill: 'none',
  creases: ['36,50 62,42 94,48 116,57', '36,70 62,78 94,72 116,63', '148,58! 168,52! 156,58!'],
  shading: 'top',
};

const roundRay: FishShape = {
  ...stingray,
  back: '20,60 26,38 48,19 76,15 102,27 118,50! 134,55 170,57 206,56 220,59.6',
  extraFins: ['108,42! 128,42 133,53 116,58!', '108,78! 128,78 133,67 116,62!'],
  eye: [46, 54, 2.6],
  secondEye: [46, 66, 2.6],
};

const skate: FishShape = {
  ...stingray,
  back: '20,60! 36,52 54,34 76,10 86,12 102,34 122,49! 138,55 176,57.5 220,59.4',
  extraFins: [
    '112,42! 134,38 140,52 122,58!',
    '112,78! 134,82 140,68 122,62!',
    '190,58! 197,51 203,59!',
    '205,59! 211,53 216,60!',
  ],
  eye: [52, 55, 2.3],
  secondEye: [52, 65, 2.3],
  gillX: 62,
  creases: ['46,51 72,43 100,48 124,57', '46,69 72,77 100,72 124,63', '70,60 140,60 196,60'],
};

const eagleRay: FishShape = {
  ...stingray,
  back: '24,60 28,53 42,50! 54,33 74,14 94,4! 90,24 96,42 110,53! 126,58 170,59 232,59.7',
  extraFins: ['100,48! 118,48 121,56 108,59!', '100,72! 118,72 121,64 108,62!'],
  eye: [38, 54, 2.1],
  secondEye: [38, 66, 2.1],
  creases: ['44,52 68,46 94,51 112,58', '44,68 68,74 94,69 112,62'],
};

const manta: FishShape = {
  ...eagleRay,
  back: '44,60 43,54! 29,53! 32,48 48,46! 60,31 80,13 102,3! 98,24 104,42 118,53! 132,58 166,59 206,59.7',
  extraFins: ['108,48! 126,48 129,56 116,59!', '108,72! 126,72 129,64 116,62!'],
  eye: [47, 49, 1.8],
  secondEye: [47, 71, 1.8],
  gillX: 60,
  creases: ['54,52 76,46 102,51 120,58', '54,68 76,74 102,69 120,62'],
};

const guitarfish: FishShape = {
  back: '6,60! 24,51 48,37 70,28 86,33 96,46! 124,49 164,54 204,58',
  tail: ['shark', 30, 17],
  extraFins: [
    '94,48! 114,35 126,39 124,52!',
    '94,72! 114,85 126,81 124,68!',
    '140,54! 154,41! 158,56!',
    '172,57! 185,46! 188,58!',
  ],
  eye: [44, 55, 2.2],
  secondEye: [44, 65, 2.2],
  gillX: 56,
  gill: 'none',
  creases: ['10,60 38,60', '50,49 74,45 98,49', '50,71 74,75 98,71', '64,60 130,60 200,60'],
  shading: 'top',
};

const sawfish: FishShape = {
  ...guitarfish,
  back: '0,60 2,57.5 50,56! 64,48 84,36 98,32! 104,47! 130,49 168,54 206,58',
  dorsalFins: [['finlets', 4, 50, 4]],
  ventralFins: [['finlets', 4, 50, 4]],
  extraFins: [
    '108,49! 126,37! 132,52!',
    '108,71! 126,83! 132,68!',
    '140,54! 154,41! 158,56!',
    '174,57! 187,46! 190,58!',
  ],
  eye: [66, 55, 2],
  secondEye: [66, 65, 2],
  gillX: 76,
  creases: ['72,50 88,46 104,49', '72,70 88,74 104,71', '84,60 140,60 200,60'],
};

const angelShark: FishShape = {
  ...guitarfish,
  back: '12,60 16,48 32,42 44,44! 42,36! 74,18! 90,32 88,45! 122,49 164,54 204,58',
  extraFins: [
    '90,48! 116,30! 128,42 124,52!',
    '90,72! 116,90! 128,78 124,68!',
    '156,55! 168,45! 171,57!',
    '180,57! 191,48! 194,59!',
  ],
  eye: [26, 53, 2],
  secondEye: [26, 67, 2],
  gillX: 44,
  creases: ['44,45 66,44 88,46', '44,75 66,76 88,74'],
};

/** Sharks and rays. Rays are seen from above. */
export const SHARK_SHAPES = {
  shark,
  bullShark,
  mackerelShark,
  thresherShark,
  hammerhead,
  dogfish,
  catshark,
  hornShark,
  sevengillShark,
  whaleShark,
  stingray,
  roundRay,
  skate,
  eagleRay,
  manta,
  guitarfish,
  sawfish,
  angelShark,
};
