import type { FishShape } from '../fishShape';

const catfish: FishShape = {
  back: '14,62 21,56 44,48 76,40 108,42 142,48 172,53 196,53',
  belly: '19,67 42,75 76,81 110,80 144,74 172,68 196,68',
  dorsalFins: [
    ['triangle', 72, 92, 24],
    ['adipose', 156, 174, 9],
  ],
  ventralFins: [
    ['pelvic', 106, 122, 14],
    ['round', 136, 176, 17],
  ],
  pectoralFin: ['low', 27],
  tail: ['forked', 38, 28],
  eye: [32, 57, 2.7],
  gillX: 57,
  mouth: '14,63 21,64 28,65',
  barbels: [
    '24,63 36,74 46,92 58,98',
    '17,62 8,68 6,88',
    '22,69 21,78 24,87',
    '29,72 31,80 35,87',
    '22,56 23,47 29,42',
  ],
};

const bullhead: FishShape = {
  ...catfish,
  back: '14,61 20,55 44,47 76,41 108,41 142,46 172,50 200,50',
  belly: '19,67 42,77 76,84 110,83 144,76 172,71 200,71',
  dorsalFins: [
    ['round', 74, 94, 20],
    ['adipose', 156, 180, 9],
  ],
  ventralFins: [
    ['pelvic', 108, 124, 13],
    ['round', 138, 176, 16],
  ],
  tail: ['square', 31, 22],
  eye: [30, 55, 2.3],
};

const flatheadCatfish: FishShape = {
  ...bullhead,
  back: '13,59! 22,56 44,52 76,45 108,44 142,47 172,51 200,51',
  belly: '7,59! 12,66 40,75 76,81 110,81 144,75 172,70 200,70',
  eye: [28, 57, 2],
  gillX: 60,
  mouth: '12,59.5 19,62 28,65',
};

const wels: FishShape = {
  back: '12,58 19,52 44,47 76,45 110,47 150,52 186,56 214,58',
  belly: '16,65 40,74 74,79 108,76 150,71 186,67 214,65',
  dorsalFins: [['pelvic', 72, 80, 11]],
  ventralFins: [
    ['pelvic', 84, 94, 10],
    ['level', 100, 214, 12],
  ],
  pectoralFin: ['fan', 20],
  tail: ['rounded', 20, 12],
  eye: [27, 55, 1.8],
  gillX: 54,
  mouth: '12,59 21,61 31,63',
  barbels: [
    '24,59 36,68 48,88 68,96',
    '17,55 9,46 14,34 30,29',
    '21,68 20,75 22,81',
    '29,71 30,78 33,83',
  ],
};

const eelCatfish: FishShape = {
  ...wels,
  dorsalFins: [['level', 74, 210, 10]],
  ventralFins: [
    ['pelvic', 92, 102, 10],
    ['level', 114, 210, 10],
  ],
  barbels: [
    '24,62 34,72 44,90',
    '16,60 7,66 5,82',
    '21,68 20,77 22,86',
    '29,71 31,79 35,86',
    '21,52 22,44 28,39',
  ],
};

const pleco: FishShape = {
  back: '10,72 18,62 42,48 72,43 110,48 150,56 180,60 198,60',
  belly: '16,77 44,79 80,79 120,77 160,73 198,70',
  dorsalFins: [
    ['sloped', 70, 134, 36],
    ['adipose', 170, 180, 7],
  ],
  ventralFins: [
    ['pelvic', 92, 112, 15],
    ['pelvic', 146, 156, 12],
  ],
  pectoralFin: ['low', 38],
  tail: ['concave', 36, 25],
  eye: [42, 56, 2.6],
  gillX: 56,
  mouth: '13,75 20,74 27,78',
  barbels: ['24,77 26,81 25,85'],
  scaleSize: 9,
};

const blueCatfish: FishShape = {
  ...catfish,
  back: '14,63 21,57 44,47 74,35 108,39 142,47 172,53 196,53',
  ventralFins: [
    ['pelvic', 100, 116, 14],
    ['sloped', 124, 186, 19],
  ],
};

const whiteCatfish: FishShape = {
  ...bullhead,
  tail: ['lobed', 33, 24],
};

const gafftopsail: FishShape = {
  ...catfish,
  extraFins: ['79,22! 88,8 112,2! 90,11 85,24!'],
  barbels: ['24,64 40,80 70,90 104,92', '22,69 22,76 25,82'],
};

/** Catfishes. */
export const CATFISH_SHAPES = {
  catfish,
  bullhead,
  flatheadCatfish,
  wels,
  eelCatfish,
  pleco,
  blueCatfish,
  whiteCatfish,
  gafftopsail,
};
