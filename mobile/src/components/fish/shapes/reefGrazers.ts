import type { FishShape } from '../fishShape';

const wrasse: FishShape = {
  back: '12,62! 23,55 44,42 72,35 104,34 138,39 166,47 186,50 200,49',
  belly: '17,67 40,78 72,86 104,87 138,83 166,75 186,72 200,73',
  dorsalFins: [
    ['spinyLevel', 64, 140, 10],
    ['level', 132, 180, 14],
  ],
  ventralFins: [
    ['pelvic', 72, 87, 14],
    ['level', 128, 178, 13],
  ],
  pectoralFin: ['round', 27],
  tail: ['rounded', 31, 21],
  eye: [38, 54, 3.5],
  gillX: 66,
  mouth: '12,62.5 19,63 26,65',
  scaleSize: 6.6,
};

const slenderWrasse: FishShape = {
  ...wrasse,
  back: '10,61! 20,55 42,46 72,41 104,40 138,43 166,49 186,52 200,51',
  belly: '15,65 38,74 72,80 104,81 138,78 166,73 186,70 200,71',
  dorsalFins: [['level', 60, 184, 9]],
  ventralFins: [
    ['pelvic', 68, 80, 11],
    ['level', 114, 182, 9],
  ],
  tail: ['square', 29, 18],
  eye: [32, 56, 3.2],
  gillX: 60,
  mouth: '10,61.5 15,62 21,63',
  scaleSize: 5.4,
};

const humpheadWrasse: FishShape = {
  ...wrasse,
  back: '14,68 22,58 32,48 38,34 56,28 90,26 132,32 166,45 186,49 198,48',
  belly: '18,75 40,85 72,93 104,94 138,88 166,77 186,73 198,74',
  dorsalFins: [
    ['spinyLevel', 68, 138, 9],
    ['trailing', 130, 174, 17],
  ],
  ventralFins: [
    ['pelvic', 76, 92, 15],
    ['trailing', 130, 172, 17],
  ],
  eye: [45, 51, 3.2],
  gillX: 74,
  mouth: '14,69 23,69 33,73',
};

const hogfish: FishShape = {
  ...humpheadWrasse,
  back: '10,72! 28,59 50,38 76,26 104,26 136,34 166,48 184,52 196,51',
  belly: '15,76 40,85 72,92 104,93 138,86 166,75 184,70 196,71',
  dorsalFins: [
    ['plumes', 68, 92, 24],
    ['spinyLevel', 92, 138, 8],
    ['trailing', 130, 168, 19],
  ],
  tail: ['lyre', 36, 27],
  eye: [52, 49, 3.6],
  gillX: 78,
  mouth: '10,72.5 24,72 37,75',
};

const parrotfish: FishShape = {
  back: '14,62 19,51 40,39 70,32 104,31 138,37 166,47 184,50 198,49',
  belly: '19,71 40,82 72,89 104,90 138,84 166,75 184,72 198,73',
  dorsalFins: [['level', 60, 178, 10]],
  ventralFins: [
    ['pelvic', 72, 87, 14],
    ['level', 126, 176, 10],
  ],
  pectoralFin: ['pointed', 33],
  tail: ['lyre', 34, 24],
  eye: [39, 51, 3.4],
  gillX: 65,
  mouth: '14,63 21,63.5 28,65',
  creases: ['19,55 24,63 21,70'],
  scaleSize: 9,
};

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

/** Wrasses, parrotfishes and the deep-bodied fish of reefs. */
export const REEF_GRAZER_SHAPES = {
  wrasse,
  slenderWrasse,
  humpheadWrasse,
  hogfish,
  parrotfish,
  damselfish,
  surfperch,
  butterflyfish,
  angelfish,
  surgeonfish,
  unicornfish,
  rabbitfish,
  batfish,
  johnDory,
  triggerfish,
  filefish,
  puffer,
  porcupinefish,
  boxfish,
  oceanSunfish,
  seahorse,
};
