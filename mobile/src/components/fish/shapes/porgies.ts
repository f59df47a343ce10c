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

const gilthead: FishShape = {
  ...porgy,
  back: '22,70 25,54 42,35 72,24 104,24 138,35 166,50 182,54 194,53',
  belly: '27,76 46,85 74,93 106,94 138,87 166,73 182,68 194,69',
  mouth: '22,71 28,71 35,74',
};

const cichlid: FishShape = {
  back: '20,64 27,54 44,38 72,28 105,27 140,35 168,47 182,50 194,49',
  belly: '24,70 44,83 74,92 106,93 140,86 168,75 182,72 194,73',
  dorsalFins: [
    ['spinyLevel', 64, 142, 12],
    ['trailing', 132, 170, 20],
  ],
  ventralFins: [
    ['pelvic', 74, 90, 21],
    ['trailing', 130, 166, 18],
  ],
  pectoralFin: ['pointed', 36],
  tail: ['rounded', 34, 22],
  eye: [43, 53, 4.2],
  gillX: 70,
  mouth: '20,65 26,66 32,68',
  scaleSize: 6,
};

const peacockBass: FishShape = {
  back: '10,63! 18,56 34,45 50,33 72,31 100,32 132,37 162,47 184,52 200,51',
  belly: '13,68 32,78 60,86 95,88 130,84 162,75 184,70 200,71',
  dorsalFins: [
    ['spiny', 66, 122, 15],
    ['level', 122, 166, 17],
  ],
  ventralFins: [
    ['pelvic', 74, 92, 17],
    ['round', 132, 162, 18],
  ],
  pectoralFin: ['round', 29],
  tail: ['rounded', 32, 22],
  eye: [33, 55, 4],
  gillX: 70,
  mouth: '10,63.5 22,66 34,73! 37,68 27,63 16,61',
  scaleSize: 5.4,
};

const archerfish: FishShape = {
  ...cichlid,
  back: '16,52! 40,45 75,37 112,32 142,37 168,50 182,53 194,52',
  belly: '22,60 44,77 76,89 108,92 140,86 168,73 182,69 194,70',
  dorsalFins: [
    ['spinyLevel', 112, 142, 13],
    ['round', 140, 170, 17],
  ],
  ventralFins: [
    ['pelvic', 80, 94, 13],
    ['level', 126, 170, 14],
  ],
  tail: ['square', 30, 21],
  eye: [40, 54, 5.2],
  mouth: '17,52 25,58 33,65',
};

const piranha: FishShape = {
  back: '30,62 35,50 54,35 84,23 116,22 148,35 174,52 184,55 192,54',
  belly: '29,70 42,84 72,97 108,100 144,90 172,71 184,66 192,67',
  dorsalFins: [
    ['triangle', 112, 144, 19],
    ['adipose', 162, 174, 7],
  ],
  ventralFins: [
    ['pelvic', 96, 108, 11],
    ['sloped', 130, 174, 20],
  ],
  pectoralFin: ['low', 25],
  tail: ['concave', 28, 28],
  eye: [48, 55, 4.6],
  gillX: 74,
  mouth: '30,63 38,66 47,72',
  scaleSize: 3.8,
};

/** Sea breams, grunts, cichlids and other deep-bodied, spiny-finned fish. */
export const PORGY_SHAPES = {
  porgy,
  emperor,
  grunt,
  sweetlips,
  seaChub,
  mojarra,
  gilthead,
  cichlid,
  peacockBass,
  archerfish,
  piranha,
};
