import type { FishShape } from '../fishShape';

const trout: FishShape = {
  back: '8,61 15,55 36,46 66,40 100,38 134,42 166,50 188,54 202,53',
  belly: '13,66 34,75 66,81 102,83 136,79 166,72 188,68 202,69',
  dorsalFins: [
    ['triangle', 94, 124, 20],
    ['adipose', 166, 178, 8],
  ],
  ventralFins: [
    ['pelvic', 106, 121, 15],
    ['triangle', 152, 174, 17],
  ],
  pectoralFin: ['low', 25],
  tail: ['concave', 30, 23],
  eye: [25, 56, 3.4],
  gillX: 54,
  mouth: '8,61.5 19,63 31,67',
};

const char: FishShape = {
  ...trout,
  tail: ['forked', 33, 25],
  gillX: 57,
  mouth: '8,61.5 21,63 35,68',
};

const salmon: FishShape = {
  ...trout,
  back: '6,63! 11,57 34,47 64,38 98,35 134,40 166,50 188,55 202,54',
  belly: '10,67 32,75 66,83 102,85 136,81 166,72 188,67 202,68',
  dorsalFins: [
    ['triangle', 96, 124, 18],
    ['adipose', 168, 179, 8],
  ],
  ventralFins: [
    ['pelvic', 108, 122, 14],
    ['triangle', 150, 176, 15],
  ],
  tail: ['concave', 32, 26],
  eye: [28, 55, 2.9],
  gillX: 57,
  mouth: '7,64 13,62 24,63.5 36,67',
};

const humpbackSalmon: FishShape = {
  ...salmon,
  back: '6,68! 10,60 30,52 50,42 72,29 100,28 134,38 166,50 188,55 202,54',
  belly: '9,72 32,78 66,85 102,86 136,81 166,72 188,67 202,68',
  eye: [32, 58, 2.8],
  gillX: 60,
  mouth: '7,69 13,65 24,66 38,70',
};

const whitefish: FishShape = {
  ...trout,
  back: '10,62 17,56 36,48 66,39 100,36 134,41 166,51 186,55 200,54',
  belly: '15,67 34,75 66,82 102,84 136,80 166,71 186,67 200,68',
  tail: ['forked', 34, 25],
  eye: [25, 58, 3.8],
  gillX: 50,
  mouth: '11,64 15,64 20,65.5',
  scaleSize: 5,
};

const grayling: FishShape = {
  ...whitefish,
  dorsalFins: [
    ['trailing', 66, 126, 26],
    ['adipose', 166, 177, 7],
  ],
};

const smelt: FishShape = {
  back: '8,60! 17,56 36,51 66,47 98,46 132,48 164,53 186,56 202,55',
  belly: '13,64 34,71 66,75 100,76 134,73 164,68 186,65 202,66',
  dorsalFins: [
    ['triangle', 100, 122, 18],
    ['adipose', 168, 177, 6],
  ],
  ventralFins: [
    ['pelvic', 98, 112, 13],
    ['sloped', 148, 178, 13],
  ],
  pectoralFin: ['low', 22],
  tail: ['forked', 31, 19],
  eye: [24, 58, 3.8],
  gillX: 50,
  mouth: '8,60 17,63 27,66',
  scaleSize: 4,
};

const lizardfish: FishShape = {
  ...smelt,
  back: '6,61! 16,56 36,51 66,48 98,47 132,49 164,53 186,56 202,56',
  dorsalFins: [
    ['triangle', 80, 108, 22],
    ['adipose', 166, 174, 5],
  ],
  ventralFins: [
    ['pelvic', 66, 82, 19],
    ['sloped', 156, 180, 9],
  ],
  pectoralFin: ['round', 18],
  eye: [21, 57, 3],
  mouth: '6,61.5 22,63 38,66',
};

const brownTrout: FishShape = {
  ...trout,
  tail: ['square', 29, 23],
  mouth: '8,61.5 21,63.5 35,69',
};

const bullTrout: FishShape = {
  ...char,
  tail: ['concave', 31, 23],
  back: '6,62 14,57 36,50 66,42 100,40 134,43 166,51 188,54 202,53',
  eye: [26, 57.5, 2.9],
  mouth: '6,62.5 22,64 38,69',
};

const atlanticSalmon: FishShape = {
  ...salmon,
  back: '8,62! 14,56 34,47 64,39 98,36 134,41 166,51 188,56.5 202,55',
  belly: '12,66 32,75 66,82 102,84 136,80 166,71 188,65.5 202,67',
  mouth: '8,62.5 19,63 30,66',
};

const cisco: FishShape = {
  ...whitefish,
  back: '10,59! 18,55 36,49 66,43 100,41 134,44 166,52 186,55 200,54',
  belly: '13,64 34,73 66,79 102,80 136,77 166,70 186,66 200,67',
  mouth: '10,59.5 16,62 22,65',
};

const roundWhitefish: FishShape = {
  ...cisco,
  back: '10,62 17,56 36,49 66,44 100,43 134,45 166,52 186,55 200,54',
  belly: '15,67 34,73 66,78 102,79 136,76 166,70 186,66 200,67',
  mouth: whitefish.mouth,
};

/** Trout, salmon and their relatives, which have an adipose fin. */
export const SALMONID_SHAPES = {
  trout,
  char,
  salmon,
  humpbackSalmon,
  whitefish,
  grayling,
  smelt,
  lizardfish,
  brownTrout,
  bullTrout,
  atlanticSalmon,
  cisco,
  roundWhitefish,
};
