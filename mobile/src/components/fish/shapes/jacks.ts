import type { FishShape } from '../fishShape';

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

const floridaPompano: FishShape = {
  ...pompano,
  back: '22,62 27,52 46,41 78,31 108,28 138,38 166,53 180,56 190,56',
  belly: '27,70 46,81 78,90 110,92 140,82 166,68 180,65 190,65',
  dorsalFins: [
    ['finlets', 78, 104, 4],
    ['sickle', 106, 176, 15],
  ],
  ventralFins: [
    ['pelvic', 76, 85, 8],
    ['sickle', 114, 176, 13],
  ],
  tail: ['forked', 38, 32],
};

const permit: FishShape = {
  ...pompano,
  dorsalFins: [
    ['finlets', 78, 104, 4],
    ['sickle', 106, 176, 33],
  ],
  ventralFins: [
    ['pelvic', 76, 85, 8],
    ['sickle', 114, 176, 26],
  ],
};

const palometa: FishShape = {
  ...floridaPompano,
  extraFins: ['104,30! 128,12 196,8! 140,19 122,36!', '112,90! 134,107 196,112! 144,100 128,85!'],
  tail: pompano.tail,
};

const horseEyeJack: FishShape = {
  ...jack,
  eye: [39, 52, 6.8],
};

const almacoJack: FishShape = {
  ...amberjack,
  back: '10,62 18,53 40,40 70,32 102,30 136,38 168,52 186,57 198,57',
  belly: '15,68 38,80 72,88 104,89 138,81 168,69 186,64 198,64',
  dorsalFins: [
    ['spiny', 76, 98, 7],
    ['sickle', 100, 184, 31],
  ],
  ventralFins: [
    ['pelvic', 66, 80, 14],
    ['sickle', 136, 184, 22],
  ],
};

const samsonfish: FishShape = {
  ...amberjack,
  back: '10,64 14,51 36,39 70,34 102,34 136,41 168,53 186,57 198,57',
  mouth: '10,65 18,66 28,69',
};

/** Jacks, pompanos and similar open-water hunters. */
export const JACK_SHAPES = {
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
  floridaPompano,
  permit,
  palometa,
  horseEyeJack,
  almacoJack,
  samsonfish,
};
