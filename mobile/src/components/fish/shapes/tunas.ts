import type { FishShape } from '../fishShape';

const tuna: FishShape = {
  back: '8,61! 18,53 42,41 72,34 102,33 136,40 168,52 190,58 202,58',
  belly: '14,66 38,78 72,86 104,87 138,80 168,69 190,63 202,63',
  dorsalFins: [
    ['spinyFront', 70, 108, 14],
    ['blade', 114, 134, 22],
    ['finlets', 142, 192, 4.5],
  ],
  ventralFins: [
    ['pelvic', 70, 82, 10],
    ['blade', 124, 142, 20],
    ['finlets', 148, 192, 4.5],
  ],
  pectoralFin: ['sickle', 42],
  tail: ['crescent', 28, 44],
  eye: [28, 56, 3.6],
  gillX: 60,
  mouth: '8,61.5 17,63 26,65',
};

const yellowfinTuna: FishShape = {
  ...tuna,
  dorsalFins: [
    ['spinyFront', 70, 108, 14],
    ['blade', 114, 132, 33],
    ['finlets', 142, 192, 4.5],
  ],
  ventralFins: [
    ['pelvic', 70, 82, 10],
    ['blade', 124, 140, 32],
    ['finlets', 148, 192, 4.5],
  ],
  pectoralFin: ['sickle', 52],
};

const albacore: FishShape = {
  ...tuna,
  pectoralFin: ['sickle', 84],
};

const bonito: FishShape = {
  ...tuna,
  back: '8,61! 18,55 42,45 72,39 102,38 136,43 168,53 190,58 202,58',
  belly: '14,65 38,75 72,82 104,83 138,78 168,68 190,63 202,63',
  dorsalFins: [
    ['spinyFront', 64, 120, 16],
    ['blade', 124, 142, 12],
    ['finlets', 148, 192, 4],
  ],
  ventralFins: [
    ['pelvic', 66, 77, 9],
    ['blade', 134, 150, 11],
    ['finlets', 155, 192, 4],
  ],
  pectoralFin: ['pointed', 25],
  tail: ['crescent', 27, 34],
  eye: [26, 57, 3.4],
  gillX: 57,
};

const mackerel: FishShape = {
  ...bonito,
  back: '8,61! 18,56 42,48 72,44 102,43 136,47 168,54 190,58 202,58',
  belly: '14,65 38,73 72,78 104,79 138,75 168,67 190,63 202,63',
  dorsalFins: [
    ['spinyFront', 68, 96, 16],
    ['sloped', 134, 154, 10],
    ['finlets', 160, 194, 3.5],
  ],
  ventralFins: [
    ['pelvic', 66, 77, 9],
    ['sloped', 138, 156, 9],
    ['finlets', 160, 194, 3.5],
  ],
  pectoralFin: ['pointed', 21],
  tail: ['forked', 30, 24],
  eye: [26, 58, 3.9],
  gillX: 54,
};

const kingMackerel: FishShape = {
  ...mackerel,
  back: '4,61! 16,56 40,49 72,45 104,44 138,47 170,54 192,58 206,58',
  belly: '12,65 36,72 72,76 106,77 140,74 170,67 192,63 206,63',
  dorsalFins: [
    ['spinyFront', 54, 112, 10],
    ['blade', 116, 136, 16],
    ['finlets', 142, 198, 3.5],
  ],
  ventralFins: [
    ['pelvic', 56, 64, 6],
    ['blade', 122, 140, 15],
    ['finlets', 146, 198, 3.5],
  ],
  tail: ['crescent', 28, 32],
  eye: [25, 57, 2.9],
  gillX: 48,
  mouth: '4,61.5 16,62 28,64.5',
};

const wahoo: FishShape = {
  ...kingMackerel,
  back: '2,61! 18,57 42,51 72,48 104,47 138,49 170,54 192,58 210,58',
  belly: '12,64 38,70 72,73 106,74 140,72 170,67 192,63 210,63',
  dorsalFins: [
    ['spinyLevel', 54, 134, 9],
    ['blade', 138, 152, 11],
    ['finlets', 158, 202, 3],
  ],
  ventralFins: [
    ['pelvic', 56, 64, 6],
    ['blade', 142, 156, 10],
    ['finlets', 162, 202, 3],
  ],
  tail: ['crescent', 20, 27],
  eye: [30, 58, 2.7],
  gillX: 52,
};

/** Tunas and mackerels. */
export const TUNA_SHAPES = {
  tuna,
  yellowfinTuna,
  albacore,
  bonito,
  mackerel,
  kingMackerel,
  wahoo,
};
