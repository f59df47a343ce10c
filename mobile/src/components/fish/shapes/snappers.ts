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

const graySnapper: FishShape = {
  ...snapper,
  back: '10,65! 22,56 44,42 70,34 102,33 136,39 165,49 184,53 197,52',
  belly: '14,70 38,79 68,86 102,88 136,83 165,74 184,69 197,70',
  ventralFins: [
    ['pelvic', 74, 91, 17],
    ['round', 138, 164, 17],
  ],
  pectoralFin: ['pointed', 34],
  eye: [39, 54, 4.2],
  mouth: '10,65.5 23,66 34,71! 35,67 27,63.5 18,62.5',
};

const crimsonSnapper: FishShape = {
  ...snapper,
  back: '16,65 23,52 44,36 70,29 102,29 136,37 165,49 184,53 197,52',
  belly: '20,71 38,80 68,88 102,90 136,84 165,74 184,69 197,70',
  gillX: 65,
  mouth: '16,66 23,67 30,70',
};

const squareTailGrouper: FishShape = {
  ...grouper,
  dorsalFins: [
    ['spinyLevel', 68, 130, 16],
    ['round', 127, 174, 17],
  ],
  tail: ['square', 32, 25],
};

const warsawGrouper: FishShape = {
  ...squareTailGrouper,
  extraFins: ['72,34! 86,4! 84,33!'],
};

const goliathGrouper: FishShape = {
  ...grouper,
  dorsalFins: [
    ['spinyLevel', 72, 130, 6],
    ['round', 127, 174, 18],
  ],
  eye: [31, 53, 2.6],
};

const scamp: FishShape = {
  ...coralTrout,
  tail: ['lyre', 38, 27],
};

const sandBass: FishShape = {
  ...coralTrout,
  tail: ['square', 31, 23],
  extraFins: ['78,38! 92,11! 93,36!'],
};

const blueRockfish: FishShape = {
  ...rockfish,
  ventralFins: [
    ['pelvic', 76, 94, 18],
    ['triangle', 138, 164, 19],
  ],
  tail: ['concave', 31, 23],
  mouth: '12,63 21,65 30,70! 33,66 26,62 18,59.5',
};

const canaryRockfish: FishShape = {
  ...blueRockfish,
  mouth: rockfish.mouth,
};

const quillbackRockfish: FishShape = {
  ...rockfish,
  dorsalFins: [
    ['plumes', 60, 132, 28],
    ['round', 131, 170, 16],
  ],
};

const troutCod: FishShape = {
  ...goliathGrouper,
  back: '8,65! 18,57 40,46 68,38 100,36 136,39 166,47 186,50 200,49',
  belly: '16,71 34,79 64,86 100,88 136,84 166,77 186,73 200,74',
  eye: [31, 56, 3],
  mouth: '11,68 22,69 34,73',
};

const nannygai: FishShape = {
  ...bigeye,
  dorsalFins: [['triangle', 92, 152, 20]],
  ventralFins: [
    ['pelvic', 72, 90, 17],
    ['sloped', 126, 168, 17],
  ],
  tail: ['forked', 38, 30],
  eye: [39, 53, 8],
};

/** Snappers, groupers and rockfishes. */
export const SNAPPER_SHAPES = {
  snapper,
  jobfish,
  grouper,
  coralTrout,
  rockfish,
  squirrelfish,
  bigeye,
  tripletail,
  graySnapper,
  crimsonSnapper,
  squareTailGrouper,
  warsawGrouper,
  goliathGrouper,
  scamp,
  sandBass,
  blueRockfish,
  canaryRockfish,
  quillbackRockfish,
  troutCod,
  nannygai,
};
