import type { FishShape } from '../fishShape';

const eel: FishShape = {
  back: '6,58! 16,52 40,45 68,44 98,53 128,65 156,66 184,54 208,46 230,50',
  belly: '12,61 38,61 66,60 94,69 126,81 158,81 188,67 210,55 230,51',
  dorsalFins: [['fringe', 72, 231, 7]],
  ventralFins: [['fringe', 112, 231, 7]],
  pectoralFin: ['round', 14],
  eye: [18, 55, 2],
  gillX: 38,
  gill: 'none',
  mouth: '6,58.5 14,58 23,58.5',
  shading: 'bands',
};

const moray: FishShape = {
  ...eel,
  back: '6,56! 16,50 30,42 48,38 72,40 100,51 128,63 156,64 184,53 208,45 230,50',
  belly: '20,58! 8,63! 24,65 44,65 68,63 94,71 126,83 158,83 188,69 210,56 230,51',
  dorsalFins: [['level', 40, 230, 6]],
  pectoralFin: undefined,
  eye: [20, 52, 2.3],
  mouth: '20,58 25,58 30,59',
  creases: ['47,52 49,54 47,56'],
};

const snakeEel: FishShape = {
  ...eel,
  back: '6,56! 14,51 36,46 62,47 92,58 122,69 152,68 182,55 208,48 234,54',
  belly: '12,59 36,58 60,59 88,70 120,81 154,80 186,65 208,56 234,55',
  dorsalFins: [['level', 40, 226, 3.5]],
  ventralFins: [['level', 110, 226, 3]],
  pectoralFin: ['round', 9],
  eye: [16, 53.5, 1.9],
  mouth: '7,57 14,56.5 21,56.5',
};

const wolffish: FishShape = {
  back: '10,62 14,49 32,40 62,39 100,43 144,49 184,55 212,58',
  belly: '15,72 36,80 68,82 104,78 144,72 184,67 212,64',
  dorsalFins: [['level', 46, 208, 11]],
  ventralFins: [['level', 108, 208, 8]],
  pectoralFin: ['fan', 27],
  tail: ['rounded', 21, 12],
  eye: [27, 52, 3.3],
  gillX: 54,
  mouth: '10,64 21,65 33,70',
};

/** Long, winding fish. */
export const EEL_SHAPES = {
  eel,
  moray,
  snakeEel,
  wolffish,
};
