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

const tautog: FishShape = {
  ...wrasse,
  back: '12,64 17,51 38,39 68,33 100,32 134,37 164,46 184,49 200,48',
  belly: '18,73 38,82 68,88 102,89 136,85 164,77 184,73 200,74',
  eye: [34, 52, 3.3],
  mouth: '12,66 19,66.5 26,68',
};

/** Wrasses and parrotfishes. */
export const WRASSE_SHAPES = {
  wrasse,
  slenderWrasse,
  humpheadWrasse,
  hogfish,
  parrotfish,
  tautog,
};
