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
  pectoralFin: ['sickle', 33],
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
  pectoralFin: ['sickle', 57],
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
  lateralLine: '46,.25 108,.27 117,.34 126,.66 138,.72 160,.58 206,.5',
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
  lateralLine: '50,.22 84,.25 92,.36 100,.64 112,.68 150,.56 210,.5',
  gillX: 52,
};

const bigeyeTuna: FishShape = {
  ...tuna,
  pectoralFin: yellowfinTuna.pectoralFin,
  eye: [29, 55, 5.2],
};

const chubMackerel: FishShape = {
  ...mackerel,
  eye: [26, 58, 5.2],
};

const spanishMackerel: FishShape = {
  ...kingMackerel,
  dorsalFins: [
    ['spinyFront', 54, 112, 14],
    ['blade', 116, 136, 15],
    ['finlets', 142, 198, 3.5],
  ],
  lateralLine: '46,.25 90,.3 130,.42 170,.52 206,.5',
};

const grayMackerel: FishShape = {
  ...spanishMackerel,
  dorsalFins: [
    ['spinyFront', 54, 110, 12],
    ['blade', 114, 138, 23],
    ['finlets', 144, 198, 3.5],
  ],
  ventralFins: [
    ['pelvic', 56, 64, 6],
    ['blade', 120, 142, 22],
    ['finlets', 148, 198, 3.5],
  ],
};

const marlin: FishShape = {
  back: '0,58.5! 36,57! 52,51 72,42 100,41 138,46 174,54 196,58 208,58',
  belly: '38,60! 28,62.5! 48,68 74,76 104,78 140,75 174,67 196,63 208,63',
  dorsalFins: [
    ['sickle', 70, 172, 22],
    ['shark', 182, 191, 6],
  ],
  ventralFins: [
    ['blade', 142, 160, 15],
    ['shark', 180, 189, 6],
  ],
  pectoralFin: ['low', 30],
  tail: ['crescent', 28, 42],
  eye: [53, 57, 2.7],
  gillX: 77,
  mouth: '38,60 48,61.5 58,64',
};

const sailfish: FishShape = {
  ...marlin,
  back: '0,64.5! 36,63! 52,58 72,52 100,51 138,54 174,60 196,63 208,63',
  belly: '38,66! 28,68.5! 48,73 74,79 104,80 140,78 174,72 196,68 208,68',
  dorsalFins: [
    ['level', 66, 164, 38],
    ['shark', 182, 191, 6],
  ],
  ventralFins: [
    ['blade', 78, 82, 25],
    ['blade', 146, 162, 12],
    ['shark', 180, 189, 6],
  ],
  tail: ['crescent', 28, 38],
  eye: [53, 63, 2.6],
  mouth: '38,66 48,67.5 58,70',
};

const swordfish: FishShape = {
  ...marlin,
  back: '-8,58.5! 46,56! 62,50 82,43 108,42 142,47 176,54 196,57 208,57',
  belly: '48,60! 42,63! 58,69 82,77 110,79 144,75 176,67 196,64 208,64',
  dorsalFins: [
    ['blade', 82, 106, 30],
    ['shark', 190, 197, 5],
  ],
  ventralFins: [
    ['blade', 154, 170, 15],
    ['shark', 187, 194, 5],
  ],
  eye: [63, 56, 3.8],
  gillX: 86,
  mouth: '48,60 58,62 68,65',
};

const barracuda: FishShape = {
  back: '4,62! 18,57 42,50 72,47 106,46 142,48 174,53 192,55 204,55',
  belly: '3,64 30,71 68,75 106,76 142,74 174,69 192,66 204,66',
  dorsalFins: [
    ['spinyFront', 88, 108, 14],
    ['blade', 152, 172, 16],
  ],
  ventralFins: [
    ['pelvic', 82, 94, 11],
    ['blade', 155, 174, 15],
  ],
  pectoralFin: ['pointed', 20],
  tail: ['forked', 31, 25],
  eye: [34, 57, 3.3],
  gillX: 60,
  mouth: '5,62.5 20,63 36,65.5',
  scaleSize: 3.6,
};

const needlefish: FishShape = {
  back: '0,60! 24,58.5 46,56 70,53.5 110,53 156,54 190,57 210,58',
  belly: '24,62 46,64 70,67 110,68 156,67 190,64 210,63',
  dorsalFins: [['sickle', 164, 200, 12]],
  ventralFins: [
    ['pelvic', 126, 135, 8],
    ['sickle', 160, 198, 12],
  ],
  pectoralFin: ['pointed', 16],
  tail: ['forked', 25, 15],
  eye: [49, 59, 2.8],
  gillX: 65,
  mouth: '1,60 24,60.3 43,61',
};

const halfbeak: FishShape = {
  ...needlefish,
  back: '0,62! 34,60! 42,56 70,51 110,50 156,52 190,56 208,57',
  belly: '34,63.5 48,67 72,70 110,71 156,69 190,65 208,63',
  tail: ['forked', 28, 19],
  mouth: '34,60 38,61 43,62',
};

const cornetfish: FishShape = {
  ...needlefish,
  back: '2,58.5! 30,58.5 54,57 76,54.5 114,54 160,55 192,58 212,58.5',
  belly: '2,62! 30,62 54,63.5 76,66 114,67 160,66 192,63 212,62',
  dorsalFins: [['triangle', 172, 186, 11]],
  ventralFins: [
    ['pelvic', 116, 123, 6],
    ['triangle', 172, 186, 11],
  ],
  tail: ['concave', 18, 11],
  eye: [58, 59.5, 2.6],
  gillX: 73,
  mouth: '2,60 5,60.3 8,61',
};

const cutlassfish: FishShape = {
  back: '4,58! 18,54 38,48 70,46 110,47 150,51 190,58 236,68',
  belly: '6,61 30,66 66,69 110,69 150,68 190,67 236,68.6',
  dorsalFins: [['fringe', 34, 214, 8]],
  pectoralFin: ['pointed', 15],
  eye: [26, 55, 3.3],
  gillX: 47,
  mouth: '5,59 16,59.5 28,62',
};

const stripedMarlin: FishShape = {
  ...marlin,
  dorsalFins: [
    ['sickle', 70, 172, 35],
    ['shark', 182, 191, 6],
  ],
};

const blackMarlin: FishShape = {
  ...marlin,
  dorsalFins: [
    ['sickle', 70, 172, 16],
    ['shark', 182, 191, 6],
  ],
};

const whiteMarlin: FishShape = {
  ...marlin,
  dorsalFins: [
    ['level', 88, 172, 6],
    ['shark', 182, 191, 6],
  ],
  extraFins: ['68,45! 76,26 87,15 94,18 94,31 104,43!', '142,73! 149,86 157,90 159,85 158,71!'],
  ventralFins: [['shark', 180, 189, 6]],
};

/** Tunas, mackerels, billfishes and other fast predators of open water. */
export const TUNA_SHAPES = {
  tuna,
  yellowfinTuna,
  albacore,
  bonito,
  mackerel,
  kingMackerel,
  wahoo,
  bigeyeTuna,
  chubMackerel,
  spanishMackerel,
  grayMackerel,
  marlin,
  sailfish,
  swordfish,
  barracuda,
  needlefish,
  halfbeak,
  cornetfish,
  cutlassfish,
  stripedMarlin,
  blackMarlin,
  whiteMarlin,
};
