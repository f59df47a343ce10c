import type { FishShape } from '../fishShape';

const triggerfish: FishShape = {
  back: '18,66 28,56 52,39 82,28 116,27 146,39 170,53 182,56 192,55',
  belly: '23,72 48,84 80,95 104,99 128,92 150,80 170,68 182,65 192,66',
  dorsalFins: [
    ['spinyFront', 76, 102, 18],
    ['sloped', 120, 172, 22],
  ],
  ventralFins: [['sloped', 126, 172, 20]],
  pectoralFin: ['fan', 16],
  tail: ['lyre', 33, 24],
  eye: [64, 45, 3.8],
  gillX: 74,
  gill: 'none',
  mouth: '18,66.5 24,67 29,68',
  creases: ['72,55 75,62 73,70'],
  scaleSize: 5,
};

const filefish: FishShape = {
  ...triggerfish,
  back: '14,64! 28,57 52,42 76,33 112,32 146,42 170,53 182,55 192,54',
  belly: '20,70 46,81 78,91 104,92 128,88 150,79 170,69 182,66 192,67',
  dorsalFins: [
    ['blade', 62, 68, 24],
    ['level', 114, 172, 12],
  ],
  ventralFins: [['level', 118, 172, 11]],
  tail: ['rounded', 40, 19],
  eye: [58, 49, 3.8],
  mouth: '14,64.5 19,65 24,66',
  scaleSize: undefined,
};

const puffer: FishShape = {
  back: '20,60 27,48 48,37 78,33 112,37 146,47 174,54 192,54',
  belly: '25,72 46,88 80,96 114,91 146,77 174,68 192,68',
  dorsalFins: [['round', 146, 162, 18]],
  ventralFins: [['round', 148, 163, 16]],
  pectoralFin: ['fan', 19],
  tail: ['square', 32, 19],
  eye: [46, 49, 5.4],
  gillX: 70,
  gill: 'none',
  mouth: '20,61 25,62 31,62',
};

const porcupinefish: FishShape = {
  ...puffer,
  dorsalFins: [
    ['finlets', 36, 144, 6],
    ['round', 150, 165, 17],
  ],
  ventralFins: [
    ['finlets', 36, 144, 6],
    ['round', 151, 166, 15],
  ],
  tail: ['rounded', 30, 17],
  eye: [44, 52, 7],
  scuteDepths: [0.16, 0.4, 0.86],
};

const boxfish: FishShape = {
  ...puffer,
  back: '24,70! 32,58 44,38 60,32 100,30 138,36 160,52 176,56 192,55',
  belly: '28,75 46,86 70,90 110,90 142,86 162,71 176,67 192,68',
  dorsalFins: [['round', 140, 154, 15]],
  ventralFins: [['round', 148, 162, 14]],
  tail: ['rounded', 33, 19],
  eye: [52, 46, 5.4],
  mouth: '24,71 28,71 33,72',
  creases: ['44,80 100,82 150,77'],
  scaleSize: 9,
};

const oceanSunfish: FishShape = {
  back: '58,62 66,48 90,35 122,30 152,33 170,37',
  belly: '65,74 90,86 122,91 152,88 170,84',
  dorsalFins: [['shark', 134, 164, 36]],
  ventralFins: [['shark', 134, 164, 36]],
  pectoralFin: ['fan', 14],
  tail: ['rounded', 22, 27],
  eye: [80, 55, 3.6],
  gillX: 100,
  gill: 'none',
  mouth: '58,63 63,63 68,64',
  creases: ['95,56 97,61 95,66'],
};

const seahorse: FishShape = {
  back: '88,33! 106,25 114,14 122,9! 126,13 136,18 141,32 139,46 143,62 139,80 131,94 132,106 124,114 114,111 113,102 120,100',
  belly:
    '90,38! 108,35 118,37 122,35! 118,48 111,60 115,74 123,84 124,96 126,105 121,109 117,105 120,101',
  extraFins: ['139,54! 152,55 154,65 149,74 137,73!'],
  eye: [116, 24, 2.8],
  gillX: 128,
  gill: 'none',
  creases: [
    '121,44 130,46 139,45',
    '115,53 128,55 140,54',
    '112,62 127,64 142,63',
    '115,72 127,73 141,72',
    '121,81 129,82 137,82',
    '124,91 128,92 132,91',
    '124,20 129,26 125,33',
  ],
  shading: 'top',
};

/** Triggerfishes, puffers and other fish without pelvic fins. */
export const PUFFER_SHAPES = {
  triggerfish,
  filefish,
  puffer,
  porcupinefish,
  boxfish,
  oceanSunfish,
  seahorse,
};
