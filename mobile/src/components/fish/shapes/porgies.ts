import type { FishShape } from '../fishShape';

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
  back: '14,66! 22,55 42,38 68,29 100,29 136,38 165,50 184,54 197,53',
  belly: '18,71 38,80 68,87 102,88 136,83 165,73 184,68 197,69',
  dorsalFins: [
    ['spiny', 64, 128, 16],
    ['level', 126, 170, 11],
  ],
  ventralFins: [
    ['pelvic', 74, 91, 18],
    ['triangle', 138, 164, 19],
  ],
  pectoralFin: ['pointed', 35],
  tail: ['forked', 34, 26],
  eye: [39, 52, 4.4],
  gillX: 66,
  mouth: '14,66.5 22,67 30,70',
  scaleSize: 5,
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

/** Sea breams, grunts and their relatives. */
export const PORGY_SHAPES = {
  porgy,
  emperor,
  grunt,
  sweetlips,
  seaChub,
  mojarra,
};
