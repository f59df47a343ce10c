import type { FishShape } from '../fishShape';

const bass: FishShape = {
  back: '10,60! 17,54 35,43 62,34 95,31 130,36 162,47 184,52 200,50',
  belly: '13,65 30,76 60,86 95,89 130,85 162,75 184,70 200,72',
  dorsalFins: [
    ['spiny', 76, 122, 15],
    ['round', 121, 162, 20],
  ],
  ventralFins: [
    ['pelvic', 74, 92, 17],
    ['round', 132, 162, 18],
  ],
  pectoralFin: ['round', 29],
  tail: ['notched', 33, 24],
  eye: [31, 54, 4],
  gillX: 70,
  mouth: '10,61 24,64 37,72! 41,66 28,60 15,58',
  scaleSize: 5.4,
};

const smallmouth: FishShape = {
  ...bass,
  dorsalFins: [
    ['spinyLevel', 76, 122, 11],
    ['round', 121, 162, 19],
  ],
  mouth: '10,61 20,63 29,68! 32,64 24,60 15,58.5',
};

const sunfish: FishShape = {
  back: '28,62! 35,52 52,35 80,22 112,21 145,33 168,48 180,52 190,51',
  belly: '32,68 50,85 80,98 112,99 145,88 168,73 180,70 190,71',
  dorsalFins: [
    ['spinyLevel', 76, 128, 13],
    ['round', 126, 166, 22],
  ],
  ventralFins: [
    ['pelvic', 78, 96, 15],
    ['round', 124, 165, 19],
  ],
  pectoralFin: ['pointed', 42],
  tail: ['notched', 31, 24],
  eye: [49, 52, 4.6],
  gillX: 77,
  mouth: '28,62.5 33,64 38,67',
  scaleSize: 5.4,
};

const rockBass: FishShape = {
  back: '18,61! 26,53 48,38 78,28 110,27 142,36 168,49 182,52 194,51',
  belly: '22,67 44,82 76,92 110,93 142,85 168,73 182,70 194,71',
  dorsalFins: [
    ['spinyLevel', 74, 130, 12],
    ['round', 128, 166, 20],
  ],
  ventralFins: [
    ['pelvic', 76, 94, 16],
    ['round', 126, 165, 18],
  ],
  pectoralFin: ['round', 28],
  tail: ['notched', 31, 23],
  eye: [40, 53, 5],
  gillX: 74,
  mouth: '18,62 28,64 38,71! 40,66 31,61 23,59',
  scaleSize: 5.4,
};

const crappie: FishShape = {
  back: '18,60! 28,55 44,46 66,33 100,26 136,35 165,50 180,53 192,52',
  belly: '22,67 42,81 72,92 104,94 138,85 165,72 180,69 192,70',
  dorsalFins: [
    ['spinyLevel', 78, 124, 14],
    ['round', 120, 164, 25],
  ],
  ventralFins: [
    ['pelvic', 70, 88, 17],
    ['round', 112, 163, 23],
  ],
  pectoralFin: ['round', 27],
  tail: ['notched', 34, 25],
  eye: [39, 56, 4.6],
  gillX: 70,
  mouth: '19,60 26,65 34,72! 37,68 30,62 23,58',
  scaleSize: 5,
};

const perch: FishShape = {
  back: '10,63! 18,56 38,46 60,37 88,34 125,39 160,50 184,55 200,54',
  belly: '14,67 34,77 65,84 100,86 135,81 162,73 184,68 200,69',
  dorsalFins: [
    ['spiny', 62, 120, 21],
    ['round', 123, 158, 17],
  ],
  ventralFins: [
    ['pelvic', 68, 86, 17],
    ['round', 134, 158, 17],
  ],
  pectoralFin: ['round', 26],
  tail: ['concave', 31, 22],
  eye: [29, 57, 4.2],
  gillX: 62,
  mouth: '10,63.5 19,65 28,69',
  scaleSize: 4.6,
};

const walleye: FishShape = {
  back: '8,62! 16,57 36,49 62,43 92,41 128,44 162,52 186,56 202,55',
  belly: '13,66 34,74 65,79 100,80 135,77 164,70 186,66 202,67',
  dorsalFins: [
    ['spiny', 62, 116, 21],
    ['sloped', 122, 165, 20],
  ],
  ventralFins: [
    ['pelvic', 68, 84, 15],
    ['triangle', 140, 163, 16],
  ],
  pectoralFin: ['round', 24],
  tail: ['lobed', 32, 21],
  eye: [27, 57, 4.2],
  gillX: 60,
  mouth: '8,62.5 20,64 32,68',
  scaleSize: 4,
};

const darter: FishShape = {
  ...walleye,
  back: '10,63 17,56 36,49 62,46 92,45 128,47 162,52 186,54 202,54',
  belly: '15,68 34,73 65,76 100,77 135,74 164,69 186,67 202,67',
  dorsalFins: [
    ['spinyLevel', 62, 114, 13],
    ['level', 120, 166, 15],
  ],
  pectoralFin: ['fan', 28],
  tail: ['square', 28, 16],
  eye: [26, 55, 4],
  gillX: 52,
  mouth: '10,65 15,66 21,67',
};

const temperateBass: FishShape = {
  back: '8,61! 17,55 38,45 66,37 98,35 132,40 164,50 186,54 200,53',
  belly: '13,66 34,76 66,84 100,86 134,82 164,73 186,68 200,69',
  dorsalFins: [
    ['spiny', 74, 116, 18],
    ['sloped', 120, 162, 19],
  ],
  ventralFins: [
    ['pelvic', 74, 90, 16],
    ['triangle', 136, 162, 17],
  ],
  pectoralFin: ['pointed', 27],
  tail: ['forked', 34, 25],
  eye: [28, 55, 3.8],
  gillX: 65,
  mouth: '8,61.5 19,63 29,68',
  scaleSize: 4.6,
};

const whiteBass: FishShape = {
  ...temperateBass,
  back: '14,63! 23,56 42,45 68,32 98,28 132,35 164,50 184,54 198,53',
  belly: '18,68 38,79 68,89 100,92 134,86 164,74 184,69 198,70',
  eye: [33, 57, 4.2],
  gillX: 67,
  mouth: '14,63.5 22,65 31,70',
};

const snook: FishShape = {
  back: '6,64! 18,60 38,52 62,41 92,37 128,41 162,50 186,54 200,53',
  belly: '10,68 32,76 64,82 100,83 134,80 164,72 186,68 200,69',
  dorsalFins: [
    ['spinyFront', 80, 114, 21],
    ['triangle', 122, 156, 19],
  ],
  ventralFins: [
    ['pelvic', 74, 90, 16],
    ['triangle', 142, 162, 19],
  ],
  pectoralFin: ['round', 22],
  tail: ['forked', 34, 25],
  eye: [29, 60, 3.3],
  gillX: 64,
  mouth: '7,64 18,67 32,71',
  scaleSize: 4.6,
};

const barramundi: FishShape = {
  ...snook,
  back: '8,66! 20,62 38,53 60,38 90,31 126,36 160,47 184,51 200,50',
  belly: '12,70 34,79 66,87 100,89 134,85 164,76 184,72 200,73',
  dorsalFins: [
    ['spinyFront', 78, 120, 20],
    ['round', 123, 164, 17],
  ],
  ventralFins: [
    ['pelvic', 74, 90, 16],
    ['round', 140, 165, 17],
  ],
  tail: ['rounded', 33, 22],
  eye: [27, 63, 3.2],
  gillX: 66,
  mouth: '9,66 20,69 34,74',
  scaleSize: 6,
};

const longearSunfish: FishShape = {
  ...sunfish,
  pectoralFin: ['round', 25],
};

const whiteCrappie: FishShape = {
  ...crappie,
  back: '18,60! 28,56 44,49 66,37 100,30 136,38 165,51 180,53 192,52',
  dorsalFins: [
    ['spinyLevel', 92, 124, 14],
    ['round', 120, 164, 24],
  ],
};

const ruffe: FishShape = {
  ...perch,
  dorsalFins: [
    ['spiny', 58, 132, 22],
    ['round', 122, 166, 16],
  ],
  eye: [29, 57, 5.2],
  mouth: '10,64 16,65 22,67',
};

const fatSnook: FishShape = {
  ...barramundi,
  dorsalFins: snook.dorsalFins,
  ventralFins: snook.ventralFins,
  tail: snook.tail,
  eye: [28, 63, 4],
  scaleSize: 4.2,
};

const macquariePerch: FishShape = {
  ...rockBass,
  tail: ['rounded', 32, 22],
  mouth: '18,62 24,63 31,66',
};

const goldenPerch: FishShape = {
  ...barramundi,
  back: '12,66! 22,61 38,52 58,33 90,25 126,32 160,46 184,51 200,50',
  belly: '14,71 34,82 66,91 100,93 134,88 164,77 184,72 200,73',
  dorsalFins: rockBass.dorsalFins,
  eye: [30, 62, 3],
  mouth: '12,66 21,69 32,74',
  scaleSize: 4,
};

const estuaryPerch: FishShape = {
  ...rockBass,
  back: '10,63! 22,58 42,48 70,32 106,29 142,37 168,49 182,52 194,51',
  belly: '13,68 42,81 76,91 110,92 142,85 168,73 182,70 194,71',
  eye: [36, 58, 4.4],
  mouth: '10,63.5 22,66 35,73',
};

/** Basses, sunfishes, perches and snooks. */
export const BASS_SHAPES = {
  bass,
  smallmouth,
  sunfish,
  rockBass,
  crappie,
  perch,
  walleye,
  darter,
  temperateBass,
  whiteBass,
  snook,
  barramundi,
  longearSunfish,
  whiteCrappie,
  ruffe,
  fatSnook,
  macquariePerch,
  goldenPerch,
  estuaryPerch,
};
