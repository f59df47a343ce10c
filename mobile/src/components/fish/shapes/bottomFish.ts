import type { FishShape } from '../fishShape';

const cod: FishShape = {
  back: '8,62 16,55 38,45 66,38 96,38 132,44 166,52 190,56 204,55',
  belly: '15,68 36,78 68,86 100,85 134,77 166,69 190,65 204,66',
  dorsalFins: [
    ['round', 66, 94, 17],
    ['sloped', 100, 144, 16],
    ['sloped', 150, 186, 15],
  ],
  ventralFins: [
    ['pelvic', 54, 64, 14],
    ['sloped', 106, 144, 15],
    ['sloped', 150, 184, 14],
  ],
  pectoralFin: ['round', 25],
  tail: ['square', 28, 19],
  eye: [30, 54, 4.2],
  gillX: 60,
  mouth: '9,64 20,65 32,68',
  barbels: ['18,70 18,76 21,82'],
  lateralLine: '58,.28 88,.2 116,.3 140,.48 204,.5',
};

const pollack: FishShape = {
  ...cod,
  back: '8,61! 18,55 40,46 66,40 96,39 132,44 166,52 190,56 204,55',
  belly: '5,62! 12,68 36,76 68,83 100,83 134,77 166,69 190,65 204,66',
  dorsalFins: [
    ['triangle', 68, 92, 17],
    ['sloped', 98, 146, 15],
    ['sloped', 152, 186, 13],
  ],
  ventralFins: [
    ['pelvic', 56, 63, 9],
    ['sloped', 94, 146, 14],
    ['sloped', 152, 184, 12],
  ],
  tail: ['concave', 29, 22],
  mouth: '8,61.5 18,64 28,68',
  barbels: undefined,
};

const burbot: FishShape = {
  back: '8,62 15,56 38,50 68,46 104,46 144,50 180,55 208,57',
  belly: '14,67 36,74 70,79 104,77 144,72 180,67 208,64',
  dorsalFins: [
    ['round', 76, 96, 11],
    ['level', 100, 204, 10],
  ],
  ventralFins: [
    ['pelvic', 44, 52, 12],
    ['level', 112, 202, 9],
  ],
  pectoralFin: ['fan', 20],
  tail: ['rounded', 26, 14],
  eye: [24, 57, 2.7],
  gillX: 52,
  mouth: '8,63 17,64 28,66',
  barbels: ['16,68 16,74 18,79'],
};

const lingcod: FishShape = {
  back: '6,62! 16,55 38,46 64,42 100,43 138,47 172,53 192,56 204,55',
  belly: '8,66 32,76 66,81 102,80 138,75 172,69 192,65 204,66',
  dorsalFins: [
    ['spinyLevel', 58, 124, 13],
    ['level', 126, 188, 13],
  ],
  ventralFins: [
    ['pelvic', 64, 78, 15],
    ['level', 122, 186, 11],
  ],
  pectoralFin: ['fan', 30],
  tail: ['square', 28, 18],
  eye: [29, 53, 3.5],
  gillX: 60,
  mouth: '6,62.5 20,65 35,70',
};

const goby: FishShape = {
  back: '12,63 17,53 36,45 62,43 98,45 136,49 170,53 198,54',
  belly: '17,71 38,78 66,80 102,78 138,73 170,69 198,68',
  dorsalFins: [
    ['round', 66, 98, 17],
    ['level', 104, 182, 14],
  ],
  ventralFins: [
    ['pelvic', 60, 78, 12],
    ['level', 118, 180, 11],
  ],
  pectoralFin: ['fan', 29],
  tail: ['rounded', 33, 17],
  eye: [30, 50, 4.4],
  gillX: 57,
  mouth: '12,65 20,66 28,69',
  scaleSize: 4.4,
};

const blenny: FishShape = {
  ...goby,
  back: '14,64 16,51 30,43 60,42 98,44 136,48 170,53 202,55',
  belly: '19,72 38,78 66,81 102,78 138,73 170,69 202,66',
  dorsalFins: [['level', 44, 196, 13]],
  ventralFins: [
    ['pelvic', 46, 52, 13],
    ['level', 104, 194, 9],
  ],
  tail: ['rounded', 28, 15],
  eye: [27, 51, 4.4],
  gillX: 52,
  mouth: '14,66 20,67 27,68',
  scaleSize: undefined,
};

const sculpin: FishShape = {
  ...goby,
  back: '10,63 16,52 36,41 62,38 98,43 136,50 170,55 200,56',
  belly: '14,72 38,83 66,85 102,79 138,72 170,67 200,65',
  dorsalFins: [
    ['spiny', 64, 106, 15],
    ['level', 108, 182, 15],
  ],
  pectoralFin: ['fan', 38],
  tail: ['rounded', 30, 17],
  eye: [33, 49, 4.4],
  gillX: 64,
  mouth: '10,64 22,66 35,71',
  scaleSize: undefined,
};

const scorpionfish: FishShape = {
  ...sculpin,
  back: '12,64! 20,54 32,46 40,39 66,33 100,34 136,43 168,53 186,55 198,54',
  belly: '14,71 36,83 66,90 102,88 138,79 168,70 186,67 198,68',
  dorsalFins: [
    ['spiny', 58, 134, 21],
    ['round', 134, 172, 18],
  ],
  ventralFins: [
    ['round', 78, 96, 16],
    ['round', 136, 162, 18],
  ],
  tail: ['rounded', 33, 21],
  eye: [40, 49, 5],
  gillX: 72,
  mouth: '12,64.5 25,68 38,75',
  creases: ['48,62 58,63 68,60', '52,42 58,45 64,43'],
  scaleSize: 4.6,
};

const lionfish: FishShape = {
  ...scorpionfish,
  dorsalFins: [
    ['plumes', 56, 134, 36],
    ['round', 138, 170, 20],
  ],
  ventralFins: [
    ['plumes', 70, 110, 27],
    ['round', 136, 164, 20],
  ],
  pectoralFin: ['fan', 50],
};

const gurnard: FishShape = {
  ...sculpin,
  back: '8,70! 20,59 36,45 60,42 98,46 136,52 170,57 200,58',
  belly: '14,74 38,79 66,80 102,78 138,73 170,68 200,66',
  dorsalFins: [
    ['spiny', 62, 98, 21],
    ['level', 102, 182, 11],
  ],
  ventralFins: [['level', 108, 180, 9]],
  pectoralFin: ['fan', 46],
  tail: ['concave', 31, 18],
  eye: [37, 52, 4.2],
  gillX: 60,
  mouth: '9,71 18,72 28,74',
  barbels: ['52,78 46,86 38,92', '56,79 52,88 46,95', '60,79 59,89 55,97'],
};

const flathead: FishShape = {
  back: '4,65! 16,61 40,55 68,51 104,51 142,54 176,58 204,59',
  belly: '8,68 36,73 70,75 106,74 142,71 176,68 204,66',
  dorsalFins: [
    ['spinyFront', 68, 104, 18],
    ['sloped', 110, 188, 13],
  ],
  ventralFins: [
    ['pelvic', 72, 90, 15],
    ['level', 114, 188, 8],
  ],
  pectoralFin: ['fan', 21],
  tail: ['square', 28, 15],
  eye: [30, 59, 3],
  gillX: 60,
  mouth: '4,65 16,66.5 30,69',
};

const weever: FishShape = {
  ...lingcod,
  back: '10,56! 20,51 40,47 66,45 100,46 138,49 172,54 192,56 204,56',
  belly: '13,64 32,75 66,80 102,79 138,74 172,68 192,65 204,65',
  dorsalFins: [
    ['spinyFront', 50, 70, 15],
    ['level', 74, 194, 9],
  ],
  ventralFins: [
    ['pelvic', 46, 56, 10],
    ['level', 80, 194, 8],
  ],
  pectoralFin: ['round', 24],
  eye: [24, 54, 3.5],
  gillX: 54,
  mouth: '11,56 17,62 25,68',
};

const monkfish: FishShape = {
  back: '14,60 20,40 46,26 78,28 104,43 140,52 176,56 200,56',
  dorsalFins: [['round', 140, 166, 10]],
  ventralFins: [['round', 140, 166, 10]],
  tail: ['rounded', 28, 15],
  extraFins: ['76,32! 92,12 112,14 114,30 96,42!', '76,88! 92,108 112,106 114,90 96,78!'],
  eye: [48, 50, 3.4],
  secondEye: [48, 70, 3.4],
  gillX: 70,
  gill: 'none',
  mouth: '30,38 22,50 21,60 22,70 30,82',
  barbels: ['36,60 20,56 8,48'],
  shading: 'top',
};

const stickleback: FishShape = {
  back: '10,60! 20,55 40,46 68,41 100,40 132,45 164,55 184,58 200,58',
  belly: '15,64 36,74 68,80 100,81 134,76 164,66 184,63 200,63',
  dorsalFins: [
    ['finlets', 72, 116, 13],
    ['sloped', 126, 168, 13],
  ],
  ventralFins: [
    ['blade', 90, 96, 14],
    ['sloped', 136, 168, 12],
  ],
  pectoralFin: ['fan', 20],
  tail: ['square', 28, 16],
  eye: [30, 56, 5],
  gillX: 57,
  mouth: '10,60.5 14,62 19,64',
};

const haddock: FishShape = {
  ...cod,
  dorsalFins: [
    ['blade', 66, 94, 26],
    ['sloped', 100, 144, 15],
    ['sloped', 150, 186, 13],
  ],
  tail: ['concave', 29, 21],
  mouth: '10,65 16,65.5 23,68',
  barbels: ['18,70 18,73'],
};

const coalfish: FishShape = {
  ...pollack,
  belly: '12,66 36,76 68,83 100,83 134,77 166,69 190,65 204,66',
  lateralLine: '58,.34 130,.4 204,.5',
};

const europeanWhiting: FishShape = {
  ...coalfish,
  back: '8,62 17,56 40,48 66,43 96,42 132,46 166,53 190,56 204,55',
  belly: '14,67 36,75 68,80 100,80 134,75 166,68 190,65 204,66',
  tail: cod.tail,
  mouth: '9,64 20,65 31,68',
  lateralLine: cod.lateralLine,
};

const hake: FishShape = {
  ...burbot,
  back: '7,61! 16,56 38,50 68,46 104,46 144,50 180,55 208,57',
  belly: '5,63! 14,68 36,74 70,78 104,76 144,72 180,67 208,64',
  dorsalFins: [
    ['triangle', 66, 88, 16],
    ['level', 94, 200, 10],
  ],
  pectoralFin: ['pointed', 28],
  tail: ['square', 26, 15],
  eye: [28, 57, 3.5],
  gillX: 58,
  mouth: '7,62 20,64 33,68',
  barbels: undefined,
};

const greenling: FishShape = {
  ...lingcod,
  eye: [26, 54, 3.5],
  gillX: 54,
  mouth: '6,62.5 12,63.5 19,66',
};

const cusk: FishShape = {
  ...burbot,
  dorsalFins: [['level', 66, 204, 10]],
};

/** Cods, gobies, sculpins and other fish of the bottom. */
export const BOTTOM_FISH_SHAPES = {
  cod,
  pollack,
  burbot,
  lingcod,
  goby,
  blenny,
  sculpin,
  scorpionfish,
  lionfish,
  gurnard,
  flathead,
  weever,
  monkfish,
  stickleback,
  haddock,
  coalfish,
  europeanWhiting,
  hake,
  greenling,
  cusk,
};
