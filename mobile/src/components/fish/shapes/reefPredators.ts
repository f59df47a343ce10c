import type { FishShape } from '../fishShape';

const snapper: FishShape = {
  back: '12,65! 22,55 44,39 70,30 102,29 136,37 165,49 184,53 197,52',
  belly: '16,70 38,80 68,88 102,90 136,84 165,74 184,69 197,70',
  dorsalFins: [
    ['spinyLevel', 68, 130, 13],
    ['level', 128, 168, 14],
  ],
  ventralFins: [
    ['pelvic', 74, 91, 18],
    ['triangle', 138, 164, 19],
  ],
  pectoralFin: ['pointed', 42],
  tail: ['concave', 35, 28],
  eye: [39, 52, 4.4],
  gillX: 69,
  mouth: '12,65.5 23,66 34,71! 35,67 27,63 18,62',
  scaleSize: 5,
};

const jobfish: FishShape = {
  back: '8,61 16,54 38,45 68,39 100,38 134,42 164,51 184,55 196,55',
  belly: '13,66 36,76 68,82 102,83 136,79 164,71 184,66 196,66',
  dorsalFins: [
    ['spinyLevel', 68, 122, 11],
    ['level', 120, 168, 10],
  ],
  ventralFins: [
    ['pelvic', 72, 87, 14],
    ['level', 136, 168, 10],
  ],
  pectoralFin: ['pointed', 35],
  tail: ['forked', 40, 31],
  eye: [29, 55, 4.4],
  gillX: 60,
  mouth: '8,61.5 16,63 25,66',
  scaleSize: 4.6,
};

const grouper: FishShape = {
  back: '10,63! 19,55 40,42 68,33 100,31 136,36 166,46 186,50 200,49',
  belly: '11,68 32,80 64,89 100,91 136,86 166,77 186,73 200,74',
  dorsalFins: [
    ['spinyLevel', 68, 130, 12],
    ['round', 127, 174, 18],
  ],
  ventralFins: [
    ['round', 78, 98, 16],
    ['round', 140, 170, 19],
  ],
  pectoralFin: ['fan', 28],
  tail: ['rounded', 33, 23],
  eye: [33, 53, 3.6],
  gillX: 74,
  mouth: '10,64 24,67 38,75! 42,69 30,63 17,60',
  scaleSize: 3.6,
};

const coralTrout: FishShape = {
  ...grouper,
  back: '8,62! 18,55 40,44 68,37 100,35 136,39 166,48 186,51 200,50',
  belly: '9,67 32,78 64,86 100,87 136,83 166,75 186,71 200,72',
  tail: ['concave', 32, 25],
  eye: [31, 54, 3.4],
  mouth: '8,63 22,66 35,73! 39,68 28,62 16,59',
};

const rockfish: FishShape = {
  ...grouper,
  back: '12,62! 21,54 42,41 68,32 100,31 136,39 166,50 186,54 200,53',
  belly: '13,67 34,80 64,89 100,90 136,84 166,73 186,68 200,69',
  dorsalFins: [
    ['spiny', 62, 132, 19],
    ['round', 131, 170, 16],
  ],
  ventralFins: [
    ['pelvic', 76, 94, 18],
    ['round', 138, 162, 19],
  ],
  pectoralFin: ['fan', 33],
  tail: ['square', 31, 22],
  eye: [37, 51, 5.4],
  mouth: '12,63 24,66 36,73! 39,68 29,62 18,59',
  scaleSize: 4.4,
};

const porgy: FishShape = {
  back: '20,68! 27,56 44,36 72,24 104,24 138,35 166,50 182,54 194,53',
  belly: '24,73 44,84 74,93 106,94 138,87 166,73 182,68 194,69',
  dorsalFins: [
    ['spiny', 68, 134, 16],
    ['level', 128, 172, 11],
  ],
  ventralFins: [
    ['pelvic', 76, 92, 17],
    ['level', 132, 170, 12],
  ],
  pectoralFin: ['pointed', 48],
  tail: ['forked', 37, 29],
  eye: [45, 49, 4.6],
  gillX: 72,
  mouth: '20,68.5 27,69 34,72',
  scaleSize: 5.4,
};

const emperor: FishShape = {
  ...porgy,
  back: '10,69! 24,57 46,39 74,29 104,29 138,37 166,50 182,54 196,53',
  belly: '15,73 40,82 72,89 106,90 138,84 166,73 182,68 196,69',
  dorsalFins: [
    ['spinyLevel', 72, 132, 12],
    ['level', 128, 170, 13],
  ],
  pectoralFin: ['pointed', 42],
  eye: [48, 49, 4.6],
  gillX: 74,
  mouth: '10,69.5 20,70 30,72',
};

const grunt: FishShape = {
  ...snapper,
  back: '14,66! 22,55 42,38 68,29 100,29 136,38 165,50 184,54 197,53',
  belly: '18,71 38,80 68,87 102,88 136,83 165,73 184,68 197,69',
  dorsalFins: [
    ['spiny', 64, 128, 16],
    ['level', 126, 170, 11],
  ],
  pectoralFin: ['pointed', 35],
  tail: ['forked', 34, 26],
  gillX: 66,
  mouth: '14,66.5 22,67 30,70',
};

const sweetlips: FishShape = {
  ...grunt,
  back: '16,66 20,54 38,38 66,28 100,28 136,36 165,48 184,53 197,52',
  dorsalFins: [
    ['spinyLevel', 62, 124, 12],
    ['round', 121, 174, 16],
  ],
  tail: ['square', 33, 24],
  mouth: '16,67 23,67 29,70',
};

const seaChub: FishShape = {
  back: '18,62 24,51 46,36 76,27 108,26 140,35 166,49 182,53 194,52',
  belly: '23,70 44,84 76,93 108,94 140,86 166,73 182,68 194,69',
  dorsalFins: [
    ['spinyLevel', 76, 128, 10],
    ['level', 126, 170, 12],
  ],
  ventralFins: [
    ['pelvic', 80, 95, 14],
    ['sloped', 128, 168, 17],
  ],
  pectoralFin: ['round', 26],
  tail: ['concave', 37, 30],
  eye: [37, 54, 4.2],
  gillX: 64,
  mouth: '18,63 23,64 28,65',
  scaleSize: 4.6,
};

const mojarra: FishShape = {
  ...porgy,
  back: '18,64! 30,56 48,42 74,29 104,28 138,38 166,51 182,55 194,54',
  belly: '24,69 44,80 74,89 106,91 138,84 166,72 182,67 194,68',
  dorsalFins: [['spinyFront', 78, 170, 22]],
  ventralFins: [
    ['pelvic', 78, 93, 15],
    ['sickle', 134, 168, 15],
  ],
  eye: [42, 56, 5.6],
  gillX: 68,
  mouth: '18,64.5 24,65 30,68',
};

const squirrelfish: FishShape = {
  ...snapper,
  dorsalFins: [
    ['spiny', 64, 138, 18],
    ['triangle', 140, 164, 22],
  ],
  pectoralFin: ['pointed', 30],
  tail: ['lobed', 35, 27],
  eye: [37, 54, 8],
  mouth: '12,65.5 20,67 28,72',
  scaleSize: 7,
};

const bigeye: FishShape = {
  ...squirrelfish,
  back: '16,58! 24,49 46,38 72,32 102,31 136,37 165,49 184,54 197,53',
  belly: '19,67 38,81 68,88 102,90 136,84 165,73 184,68 197,69',
  dorsalFins: [
    ['spinyLevel', 64, 126, 12],
    ['level', 124, 172, 15],
  ],
  ventralFins: [
    ['pelvic', 66, 86, 22],
    ['level', 120, 172, 14],
  ],
  tail: ['concave', 33, 24],
  eye: [39, 54, 9],
  mouth: '17,58 22,66 28,73',
  scaleSize: 3.6,
};

const tripletail: FishShape = {
  ...grouper,
  back: '16,64! 26,57 42,47 64,31 98,25 136,32 166,46 184,51 196,51',
  belly: '19,69 38,82 66,93 100,96 136,90 166,77 184,72 196,72',
  dorsalFins: [
    ['spinyLevel', 68, 134, 12],
    ['trailing', 130, 172, 25],
  ],
  ventralFins: [
    ['pelvic', 74, 92, 17],
    ['trailing', 134, 172, 24],
  ],
  pectoralFin: ['round', 23],
  eye: [33, 59, 3.3],
  gillX: 66,
  mouth: '16,64.5 23,67 30,72',
  scaleSize: 5,
};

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
  ...jobfish,
  back: '10,65 14,52 30,41 60,37 100,38 134,42 164,49 186,53 200,53',
  belly: '16,71 36,78 68,82 102,82 136,78 164,72 186,68 200,68',
  dorsalFins: [['level', 54, 184, 11]],
  ventralFins: [
    ['pelvic', 64, 79, 14],
    ['level', 116, 182, 10],
  ],
  tail: ['concave', 31, 22],
  eye: [30, 50, 4],
  mouth: '10,66 18,67 27,70',
};

/** Snappers, groupers, breams, drums and similar inshore fish. */
export const REEF_PREDATOR_SHAPES = {
  snapper,
  jobfish,
  grouper,
  coralTrout,
  rockfish,
  porgy,
  emperor,
  grunt,
  sweetlips,
  seaChub,
  mojarra,
  squirrelfish,
  bigeye,
  tripletail,
  drum,
  blackDrum,
  seatrout,
  whiting,
  goatfish,
  threadfin,
  tilefish,
};
