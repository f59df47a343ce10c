import type { FishShape } from '../fishShape';

const damselfish: FishShape = {
  back: '26,61 33,50 52,34 80,24 112,24 144,35 168,49 180,52 190,51',
  belly: '31,69 50,85 80,96 112,96 144,86 168,73 180,70 190,71',
  dorsalFins: [
    ['spinyLevel', 70, 136, 11],
    ['trailing', 130, 164, 20],
  ],
  ventralFins: [
    ['pelvic', 78, 94, 19],
    ['trailing', 128, 162, 18],
  ],
  pectoralFin: ['round', 30],
  tail: ['lobed', 36, 26],
  eye: [45, 53, 5.2],
  gillX: 70,
  mouth: '26,62 30,63 35,65',
  scaleSize: 7,
};

const clownfish: FishShape = {
  ...damselfish,
  back: '22,62 28,51 48,38 78,31 110,31 142,38 168,48 180,50 190,50',
  belly: '28,71 48,83 78,90 110,90 142,84 168,74 180,72 190,72',
  dorsalFins: [
    ['spinyLevel', 66, 126, 9],
    ['round', 126, 168, 18],
  ],
  ventralFins: [
    ['round', 78, 98, 18],
    ['round', 132, 166, 17],
  ],
  pectoralFin: ['fan', 25],
  tail: ['rounded', 33, 21],
  eye: [40, 54, 4.8],
  mouth: '22,63 27,64 32,66',
  scaleSize: undefined,
};

const surfperch: FishShape = {
  ...damselfish,
  back: '20,62! 28,54 50,38 80,27 112,26 144,37 168,51 180,55 192,54',
  belly: '25,68 48,83 80,94 112,95 144,85 168,71 180,67 192,68',
  dorsalFins: [
    ['spinyLevel', 80, 122, 11],
    ['sloped', 120, 168, 16],
  ],
  ventralFins: [
    ['pelvic', 82, 97, 15],
    ['level', 128, 168, 10],
  ],
  pectoralFin: ['pointed', 34],
  tail: ['forked', 35, 26],
  eye: [39, 56, 4.6],
  gillX: 66,
  mouth: '20,62.5 25,63.5 30,65',
  scaleSize: 5,
};

const butterflyfish: FishShape = {
  back: '36,66! 52,59 64,42 86,25 118,20 150,29 172,48 180,54 188,54',
  belly: '40,69 56,74 72,88 98,99 126,100 154,90 172,73 180,67 188,67',
  dorsalFins: [
    ['spinyLevel', 80, 138, 12],
    ['round', 134, 174, 15],
  ],
  ventralFins: [
    ['pelvic', 86, 100, 16],
    ['round', 132, 174, 14],
  ],
  pectoralFin: ['round', 27],
  tail: ['square', 22, 17],
  eye: [63, 56, 4.4],
  gillX: 84,
  mouth: '36,67 41,67 45,67',
  scaleSize: 6,
};

const angelfish: FishShape = {
  ...butterflyfish,
  back: '34,64 42,54 58,35 84,22 116,20 148,29 170,47 180,52 188,52',
  belly: '38,70 56,86 84,98 116,100 148,92 170,75 180,69 188,69',
  dorsalFins: [
    ['spinyLevel', 78, 124, 8],
    ['trailing', 116, 166, 22],
  ],
  ventralFins: [
    ['pelvic', 78, 92, 19],
    ['trailing', 118, 166, 20],
  ],
  tail: ['rounded', 27, 19],
  eye: [56, 52, 4.2],
  gillX: 80,
  mouth: '34,65 39,66 44,67',
  scaleSize: 5,
};

const surgeonfish: FishShape = {
  back: '24,68! 30,56 44,36 72,25 106,24 140,33 168,50 180,56 190,56',
  belly: '28,73 46,86 76,95 108,96 140,88 168,71 180,65 190,65',
  dorsalFins: [['level', 56, 174, 13]],
  ventralFins: [
    ['pelvic', 70, 82, 15],
    ['level', 102, 174, 12],
  ],
  pectoralFin: ['pointed', 34],
  tail: ['lyre', 38, 29],
  eye: [48, 47, 4],
  gillX: 68,
  mouth: '24,69 28,69 32,70',
  creases: ['170,60.5! 177,58.5! 184,60.5! 177,62.5! 170,60.5!'],
};

const unicornfish: FishShape = {
  ...surgeonfish,
  back: '22,66! 28,57 35,48! 16,42! 42,40! 72,30 106,29 140,37 168,52 180,57 192,57',
  belly: '26,71 46,83 76,91 108,91 140,84 168,69 180,64 192,64',
  eye: [48, 49, 3.8],
  mouth: '22,67 26,67 30,68',
};

const rabbitfish: FishShape = {
  ...surgeonfish,
  back: '18,63 25,54 44,40 72,31 106,30 140,37 168,51 182,56 194,56',
  belly: '23,69 44,81 76,90 108,91 140,84 168,70 182,65 194,65',
  dorsalFins: [
    ['spinyLevel', 58, 142, 12],
    ['level', 138, 176, 12],
  ],
  ventralFins: [
    ['pelvic', 68, 80, 13],
    ['spinyLevel', 102, 142, 10],
    ['level', 138, 176, 11],
  ],
  pectoralFin: ['round', 25],
  tail: ['concave', 35, 26],
  eye: [38, 53, 4.6],
  gillX: 61,
  mouth: '18,64 22,64.5 27,66',
  creases: undefined,
};

const batfish: FishShape = {
  back: '52,64 57,50 70,31 94,20 122,23 148,39 164,53 174,54',
  belly: '56,73 72,90 96,101 122,98 148,82 164,68 174,67',
  dorsalFins: [['sloped', 100, 160, 30]],
  ventralFins: [
    ['pelvic', 78, 90, 22],
    ['sloped', 108, 160, 27],
  ],
  pectoralFin: ['round', 22],
  tail: ['concave', 29, 26],
  eye: [68, 52, 4.4],
  gillX: 90,
  mouth: '52,65 56,66 61,67',
  scaleSize: 4.6,
};

const johnDory: FishShape = {
  back: '30,60! 42,50 60,34 90,26 124,30 152,44 170,55 186,55',
  belly: '33,70 54,86 88,97 124,94 152,79 170,67 186,67',
  dorsalFins: [
    ['plumes', 76, 122, 28],
    ['level', 124, 166, 12],
  ],
  ventralFins: [
    ['pelvic', 70, 84, 26],
    ['spiny', 104, 126, 13],
    ['level', 126, 166, 11],
  ],
  pectoralFin: ['round', 19],
  tail: ['rounded', 30, 19],
  eye: [60, 47, 4.8],
  gillX: 82,
  mouth: '31,60 39,68 48,78',
};

const redtailSurfperch: FishShape = {
  ...surfperch,
  dorsalFins: [
    ['spiny', 78, 126, 20],
    ['level', 120, 168, 10],
  ],
};

const bigeyeSurfperch: FishShape = {
  ...surfperch,
  eye: [39, 55, 7.2],
};

/** The deep-bodied fish of reefs. */
export const REEF_FISH_SHAPES = {
  damselfish,
  clownfish,
  surfperch,
  butterflyfish,
  angelfish,
  surgeonfish,
  unicornfish,
  rabbitfish,
  batfish,
  johnDory,
  redtailSurfperch,
  bigeyeSurfperch,
};
