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

const jack: FishShape = {
  back: '20,64 24,50 42,36 72,29 104,30 138,40 168,54 184,58 196,58',
  belly: '25,73 46,84 78,91 108,91 140,81 168,67 184,63 196,63',
  dorsalFins: [
    ['spiny', 76, 102, 11],
    ['sickle', 108, 182, 24],
  ],
  ventralFins: [
    ['pelvic', 72, 84, 11],
    ['sickle', 118, 182, 21],
  ],
  pectoralFin: ['sickle', 58],
  tail: ['crescent', 32, 38],
  eye: [38, 51, 4.4],
  gillX: 66,
  mouth: '20,66 28,67 37,71',
  creases: ['130,60 160,60.5 194,60.5'],
};

const trevally: FishShape = {
  ...jack,
  back: '16,63! 25,53 46,39 74,30 104,29 138,39 168,54 184,58 196,58',
  belly: '21,69 44,81 76,90 108,91 140,81 168,67 184,63 196,63',
  dorsalFins: [
    ['spiny', 78, 102, 10],
    ['sickle', 106, 182, 20],
  ],
  ventralFins: [
    ['pelvic', 72, 84, 11],
    ['sickle', 116, 182, 18],
  ],
  tail: ['forked', 34, 34],
  eye: [36, 55, 4.4],
  mouth: '16,63.5 23,65 31,69',
};

const scad: FishShape = {
  ...trevally,
  back: '8,61! 18,55 42,46 72,41 102,40 136,45 168,55 186,58 198,58',
  belly: '14,66 38,75 72,81 104,82 138,77 168,67 186,63 198,63',
  dorsalFins: [
    ['spiny', 68, 96, 15],
    ['sickle', 100, 186, 15],
  ],
  ventralFins: [
    ['pelvic', 66, 78, 11],
    ['sickle', 118, 186, 13],
  ],
  pectoralFin: ['sickle', 44],
  tail: ['forked', 34, 26],
  eye: [28, 57, 5],
  gillX: 57,
  mouth: '8,61.5 15,63 23,67',
};

const amberjack: FishShape = {
  ...scad,
  back: '8,62 16,54 40,43 70,37 102,36 136,42 168,53 186,57 198,57',
  belly: '14,68 38,78 72,84 104,85 138,79 168,68 186,64 198,64',
  dorsalFins: [
    ['spiny', 76, 98, 7],
    ['sickle', 100, 184, 19],
  ],
  ventralFins: [
    ['pelvic', 66, 80, 14],
    ['sickle', 136, 184, 15],
  ],
  pectoralFin: ['pointed', 26],
  tail: ['crescent', 34, 34],
  eye: [29, 55, 3.6],
  gillX: 60,
  mouth: '8,63 17,64 27,68',
  creases: undefined,
};

const queenfish: FishShape = {
  ...amberjack,
  dorsalFins: [
    ['finlets', 74, 108, 4],
    ['blade', 110, 130, 18],
    ['finlets', 134, 188, 4],
  ],
  ventralFins: [
    ['pelvic', 66, 76, 9],
    ['blade', 114, 132, 16],
    ['finlets', 136, 188, 4],
  ],
  eye: [24, 56, 3.4],
  gillX: 54,
  mouth: '8,62 20,64 34,68',
};

const pompano: FishShape = {
  back: '24,62 29,51 48,38 78,26 108,22 138,35 166,52 180,56 190,56',
  belly: '29,71 48,83 78,94 110,98 140,85 166,69 180,65 190,65',
  dorsalFins: [
    ['finlets', 78, 104, 4],
    ['sickle', 106, 176, 26],
  ],
  ventralFins: [
    ['pelvic', 76, 85, 8],
    ['sickle', 114, 176, 22],
  ],
  pectoralFin: ['pointed', 29],
  tail: ['crescent', 40, 40],
  eye: [39, 56, 4],
  gillX: 62,
  mouth: '24,64 29,65 35,67',
};

const lookdown: FishShape = {
  ...pompano,
  back: '44,78! 50,56 60,28 76,18 106,24 138,40 164,55 178,58 188,58',
  belly: '48,84 66,94 92,100 116,96 142,81 164,67 178,63 188,63',
  dorsalFins: [['sickle', 100, 176, 30]],
  ventralFins: [['sickle', 108, 176, 23]],
  pectoralFin: ['sickle', 46],
  tail: ['forked', 34, 30],
  eye: [64, 51, 4],
  gillX: 84,
  mouth: '44,79 50,80 56,83',
};

const opah: FishShape = {
  ...pompano,
  back: '38,62 45,49 64,31 94,21 126,25 154,41 172,54 186,55',
  belly: '44,73 64,90 94,100 126,97 154,80 172,67 186,66',
  dorsalFins: [['sickle', 92, 174, 28]],
  ventralFins: [
    ['blade', 100, 114, 22],
    ['level', 126, 174, 6],
  ],
  pectoralFin: ['sickle', 40],
  tail: ['crescent', 28, 32],
  eye: [60, 54, 5.4],
  gillX: 84,
  mouth: '38,63 43,64 48,66',
};

const roosterfish: FishShape = {
  ...amberjack,
  dorsalFins: [
    ['plumes', 56, 104, 38],
    ['sickle', 110, 184, 15],
  ],
  pectoralFin: ['sickle', 44],
};

const bluefish: FishShape = {
  ...amberjack,
  back: '8,61 16,53 40,43 70,38 102,37 136,42 168,52 186,55 198,55',
  belly: '12,68 38,78 72,83 104,84 138,79 168,69 186,66 198,66',
  dorsalFins: [
    ['spiny', 74, 104, 8],
    ['sloped', 108, 176, 17],
  ],
  ventralFins: [
    ['pelvic', 68, 80, 11],
    ['sloped', 122, 176, 15],
  ],
  tail: ['forked', 35, 29],
  mouth: '8,62 19,64 32,69',
  scaleSize: 3.8,
};

const cobia: FishShape = {
  back: '6,62! 16,57 40,51 72,46 104,45 138,48 170,54 190,57 202,57',
  belly: '10,65 36,72 72,77 106,78 140,74 170,67 190,64 202,64',
  dorsalFins: [
    ['finlets', 62, 100, 3.5],
    ['sickle', 104, 188, 19],
  ],
  ventralFins: [
    ['pelvic', 58, 70, 10],
    ['sickle', 128, 188, 15],
  ],
  pectoralFin: ['pointed', 33],
  tail: ['crescent', 31, 29],
  eye: [26, 58, 2.6],
  gillX: 54,
  mouth: '6,62 16,63.5 26,65',
};

const remora: FishShape = {
  ...cobia,
  dorsalFins: [
    ['level', 20, 64, 3.5],
    ['sickle', 122, 190, 14],
  ],
  ventralFins: [
    ['pelvic', 58, 70, 10],
    ['sickle', 122, 190, 13],
  ],
  pectoralFin: ['round', 22],
  tail: ['concave', 30, 19],
};

const mahiMahi: FishShape = {
  back: '12,62 12,46 22,35 48,33 90,38 134,46 168,54 188,58 198,58',
  belly: '17,71 38,78 72,81 106,79 140,73 170,66 188,63 198,63',
  dorsalFins: [['sloped', 24, 190, 24]],
  ventralFins: [
    ['pelvic', 52, 66, 17],
    ['sickle', 114, 190, 14],
  ],
  pectoralFin: ['pointed', 27],
  tail: ['crescent', 38, 34],
  eye: [26, 59, 3.2],
  gillX: 50,
  mouth: '12,65 20,66 28,69',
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

const herring: FishShape = {
  back: '10,58! 19,53 40,46 68,41 100,40 134,44 164,52 184,55 197,55',
  belly: '14,64 36,75 68,82 102,83 136,78 164,70 184,66 197,66',
  dorsalFins: [['triangle', 96, 122, 16]],
  ventralFins: [
    ['pelvic', 104, 116, 10],
    ['sloped', 150, 180, 9],
  ],
  pectoralFin: ['low', 22],
  tail: ['forked', 36, 25],
  eye: [26, 56, 4.4],
  gillX: 53,
  mouth: '10,58 16,62 23,66',
  scaleSize: 6,
};

const shad: FishShape = {
  ...herring,
  back: '14,60! 22,53 42,43 70,35 100,33 134,40 164,51 184,55 196,54',
  belly: '18,66 38,80 68,90 102,92 136,84 164,72 184,67 196,68',
  dorsalFins: [['triangle', 94, 122, 19]],
  ventralFins: [
    ['pelvic', 96, 108, 10],
    ['sloped', 140, 180, 11],
  ],
  tail: ['forked', 38, 29],
  eye: [30, 56, 4.4],
  gillX: 60,
  mouth: '14,60 20,63 27,67',
};

const tarpon: FishShape = {
  ...herring,
  back: '8,54! 20,52 42,46 70,40 102,38 136,43 166,51 186,54 198,53',
  belly: '10,62 32,76 68,83 102,84 136,80 166,72 186,68 198,69',
  dorsalFins: [['blade', 108, 132, 23]],
  ventralFins: [
    ['pelvic', 96, 110, 13],
    ['sickle', 146, 182, 19],
  ],
  pectoralFin: ['low', 29],
  tail: ['forked', 37, 32],
  extraFins: ['128,42! 142,38 158,40! 142,40 130,44!'],
  eye: [26, 56, 4.2],
  gillX: 57,
  mouth: '9,54 18,62 30,70',
  scaleSize: 9,
};

const bonefish: FishShape = {
  ...herring,
  back: '8,65! 18,57 40,47 68,42 100,41 134,45 164,52 184,55 196,55',
  belly: '15,68 38,74 68,79 102,80 136,77 164,70 184,66 196,66',
  dorsalFins: [['triangle', 92, 120, 21]],
  ventralFins: [
    ['pelvic', 112, 125, 12],
    ['triangle', 166, 178, 10],
  ],
  tail: ['forked', 39, 31],
  eye: [30, 57, 3.7],
  gillX: 55,
  mouth: '13,67 18,66.5 24,68',
  scaleSize: 4.6,
};

const ladyfish: FishShape = {
  ...bonefish,
  back: '6,61! 16,56 40,49 68,46 100,45 134,47 164,53 184,56 197,56',
  belly: '12,65 36,72 68,75 102,76 136,74 164,68 184,65 197,65',
  dorsalFins: [['blade', 102, 126, 20]],
  eye: [22, 58, 3.8],
  gillX: 50,
  mouth: '6,61.5 17,63 29,66',
  scaleSize: 3.6,
};

const mullet: FishShape = {
  back: '10,60 16,54 38,47 68,42 100,41 134,44 164,50 186,53 200,52',
  belly: '15,66 36,75 68,81 102,82 136,78 164,72 186,68 200,69',
  dorsalFins: [
    ['spinyFront', 98, 118, 17],
    ['blade', 146, 168, 16],
  ],
  ventralFins: [
    ['pelvic', 78, 92, 13],
    ['blade', 142, 166, 16],
  ],
  pectoralFin: ['pointed', 26],
  tail: ['concave', 33, 25],
  eye: [24, 57, 3.9],
  gillX: 53,
  mouth: '10,61 14,62 19,64',
  scaleSize: 6.4,
};

const silverside: FishShape = {
  ...mullet,
  back: '10,60! 17,56 38,50 68,46 100,45 134,47 164,53 186,56 200,55',
  belly: '15,64 36,72 68,76 102,77 136,74 164,68 186,65 200,66',
  dorsalFins: [
    ['spinyFront', 108, 122, 10],
    ['triangle', 146, 166, 13],
  ],
  ventralFins: [
    ['pelvic', 86, 97, 10],
    ['sloped', 132, 172, 13],
  ],
  tail: ['forked', 32, 20],
  eye: [25, 58, 4.4],
  gillX: 50,
  scaleSize: 5,
};

/** Fast open-water fish: tunas, jacks, billfishes and herrings. */
export const PELAGIC_SHAPES = {
  tuna,
  yellowfinTuna,
  bonito,
  mackerel,
  kingMackerel,
  wahoo,
  jack,
  trevally,
  scad,
  amberjack,
  queenfish,
  pompano,
  lookdown,
  opah,
  roosterfish,
  bluefish,
  cobia,
  remora,
  mahiMahi,
  marlin,
  sailfish,
  swordfish,
  barracuda,
  needlefish,
  halfbeak,
  cornetfish,
  cutlassfish,
  herring,
  shad,
  tarpon,
  bonefish,
  ladyfish,
  mullet,
  silverside,
};
