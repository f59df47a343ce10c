import type { FishShape } from '../fishShape';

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

/** Cichlids and other deep-bodied tropical freshwater fish. */
export const CICHLID_SHAPES = {
  cichlid,
  peacockBass,
  archerfish,
  piranha,
};
