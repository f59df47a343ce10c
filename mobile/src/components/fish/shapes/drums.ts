import type { FishShape } from '../fishShape';

const drum: FishShape = {
  back: '10,65 16,56 38,44 66,37 98,36 132,42 164,51 186,55 202,54',
  belly: '16,71 38,77 68,81 102,82 136,78 164,72 186,68 202,69',
  dorsalFins: [
    ['spiny', 68, 108, 19],
    ['level', 108, 178, 12],
  ],
  ventralFins: [
    ['pelvic', 72, 88, 16],
    ['triangle', 146, 165, 17],
  ],
  pectoralFin: ['pointed', 31],
  tail: ['square', 30, 21],
  eye: [29, 55, 3.5],
  gillX: 62,
  mouth: '11,68 20,68 29,70',
  scaleSize: 5,
};

const blackDrum: FishShape = {
  ...drum,
  back: '14,68 19,56 38,38 66,27 98,27 132,37 164,50 186,54 200,53',
  belly: '20,75 40,82 68,87 102,88 136,83 164,74 186,69 200,70',
  pectoralFin: ['pointed', 38],
  eye: [34, 54, 3.9],
  gillX: 66,
  mouth: '15,71 23,71 31,73',
  scaleSize: 6,
};

const seatrout: FishShape = {
  ...drum,
  back: '6,61! 16,56 38,48 66,42 98,41 132,44 164,51 186,55 202,54',
  belly: '9,65 34,75 68,80 102,81 136,78 164,72 186,68 202,69',
  pectoralFin: ['pointed', 25],
  eye: [26, 57, 3.4],
  gillX: 60,
  mouth: '7,61 18,64 29,68',
  scaleSize: 3.6,
};

const whiting: FishShape = {
  back: '8,64! 20,58 42,49 68,45 98,44 132,47 164,53 186,56 202,56',
  belly: '14,67 38,73 68,76 102,77 136,74 164,69 186,65 202,65',
  dorsalFins: [
    ['spinyFront', 68, 104, 19],
    ['level', 108, 182, 9],
  ],
  ventralFins: [
    ['pelvic', 68, 81, 13],
    ['level', 116, 180, 8],
  ],
  pectoralFin: ['pointed', 24],
  tail: ['concave', 29, 18],
  eye: [34, 57, 3.7],
  gillX: 58,
  mouth: '8,64.5 13,65 18,66',
  scaleSize: 3.8,
};

const goatfish: FishShape = {
  back: '12,66 18,55 38,43 66,38 98,38 132,43 164,52 184,55 198,55',
  belly: '18,71 38,77 68,81 102,82 136,78 164,71 184,67 198,67',
  dorsalFins: [
    ['spinyFront', 68, 100, 22],
    ['triangle', 124, 152, 15],
  ],
  ventralFins: [
    ['pelvic', 68, 84, 16],
    ['triangle', 132, 156, 14],
  ],
  pectoralFin: ['pointed', 30],
  tail: ['forked', 35, 25],
  eye: [35, 52, 4],
  gillX: 60,
  mouth: '12,67 18,68 24,69',
  barbels: ['18,71 24,83 38,90', '21,72 30,81 43,85'],
  scaleSize: 6.6,
};

const threadfin: FishShape = {
  ...goatfish,
  back: '10,61 16,54 38,45 66,39 98,38 132,43 164,51 184,54 196,54',
  belly: '17,66 38,76 68,82 102,83 136,79 164,72 184,68 196,68',
  dorsalFins: [
    ['triangle', 70, 92, 21],
    ['blade', 128, 156, 20],
  ],
  ventralFins: [
    ['pelvic', 82, 96, 13],
    ['sickle', 132, 166, 18],
  ],
  tail: ['forked', 39, 33],
  eye: [22, 57, 3.8],
  gillX: 56,
  mouth: '17,66 26,66 37,68',
  barbels: ['52,78 66,90 88,97', '50,78 61,92 80,101', '48,78 56,93 70,103'],
  scaleSize: 4.6,
};

const tilefish: FishShape = {
  back: '10,65 14,52 30,41 60,37 100,38 134,42 164,49 186,53 200,53',
  belly: '16,71 36,78 68,82 102,82 136,78 164,72 186,68 200,68',
  dorsalFins: [['level', 54, 184, 11]],
  ventralFins: [
    ['pelvic', 64, 79, 14],
    ['level', 116, 182, 10],
  ],
  pectoralFin: ['pointed', 35],
  tail: ['concave', 31, 22],
  eye: [30, 50, 4],
  gillX: 60,
  mouth: '10,66 18,67 27,70',
  scaleSize: 4.6,
};

const beardedDrum: FishShape = {
  ...blackDrum,
  barbels: ['20,75 19,81', '24,77 24,83', '28,78 29,84', '33,80 34,85'],
};

const kingfish: FishShape = {
  ...drum,
  back: '10,66 16,58 38,47 66,42 98,42 132,46 164,53 186,56 202,55',
  belly: '17,71 38,75 68,78 102,78 136,75 164,70 186,67 202,68',
  eye: [29, 58, 3.1],
  barbels: ['19,72 19,77'],
  scaleSize: 4.2,
};

const northernKingfish: FishShape = {
  ...kingfish,
  extraFins: ['76,30! 84,16 100,6! 87,18 83,30!'],
};

const mulloway: FishShape = {
  ...seatrout,
  back: '6,62! 16,55 38,46 66,39 98,38 132,43 164,51 186,56 202,55',
  tail: ['rounded', 31, 20],
  scaleSize: 4.4,
};

const teraglin: FishShape = {
  ...seatrout,
  tail: ['concave', 31, 22],
};

const kingThreadfin: FishShape = {
  ...threadfin,
  barbels: [
    '54,78 84,91 136,96',
    '52,78 80,94 130,102',
    '50,78 74,97 120,107',
    '48,78 66,98 104,110',
    '46,78 58,97 84,111',
  ],
};

/** Drums and other fish of sandy shores. */
export const DRUM_SHAPES = {
  drum,
  blackDrum,
  seatrout,
  whiting,
  goatfish,
  threadfin,
  tilefish,
  beardedDrum,
  kingfish,
  northernKingfish,
  mulloway,
  teraglin,
  kingThreadfin,
};
