import type { FishShape } from '../fishShape';

const flounder: FishShape = {
  back: '16,63! 28,52 54,36 86,26 118,26 150,36 178,51 190,54 198,53',
  belly: '22,70 50,85 86,95 118,95 150,85 178,70 190,67 198,68',
  dorsalFins: [['fringe', 36, 188, 15]],
  ventralFins: [
    ['pelvic', 52, 62, 9],
    ['fringe', 66, 188, 15],
  ],
  pectoralFin: ['round', 21],
  tail: ['rounded', 31, 19],
  eye: [35, 58, 3.2],
  secondEye: [40, 50, 3.2],
  gillX: 62,
  mouth: '16,63.5 25,66 33,72',
  creases: ['64,52 84,47 108,58 196,60'],
  shading: 'top',
};

const plaice: FishShape = {
  ...flounder,
  mouth: '16,63.5 21,65 26,68',
  creases: ['64,55 84,53 108,59 196,60'],
  isMirrored: true,
};

const halibut: FishShape = {
  ...flounder,
  back: '10,62! 24,53 52,40 86,31 116,30 150,40 178,53 190,56 200,55',
  belly: '16,68 48,81 86,90 116,91 150,81 178,68 190,65 200,66',
  tail: ['concave', 30, 26],
  eye: [30, 58, 3],
  secondEye: [35, 52, 3],
  mouth: '10,62.5 20,65 29,70',
  isMirrored: true,
};

const sole: FishShape = {
  back: '14,62 20,48 48,35 86,30 126,32 164,42 194,53 206,55',
  belly: '20,74 48,86 86,91 126,89 164,79 194,68 206,66',
  dorsalFins: [['level', 22, 204, 9]],
  ventralFins: [['level', 44, 204, 9]],
  pectoralFin: ['round', 13],
  tail: ['rounded', 23, 13],
  eye: [29, 59, 2.5],
  secondEye: [31, 51, 2.5],
  gillX: 50,
  mouth: '16,68 23,66 29,68',
  creases: ['52,60 120,60 204,60'],
  scaleSize: 4,
  shading: 'top',
  isMirrored: true,
};

const tonguesole: FishShape = {
  ...sole,
  back: '10,62 17,49 44,39 82,36 124,39 164,47 194,55 210,58',
  belly: '17,73 44,82 82,85 124,82 164,74 194,66 210,63',
  dorsalFins: [['level', 18, 210, 7]],
  ventralFins: [['level', 44, 210, 7]],
  pectoralFin: undefined,
  tail: ['pointed', 24, 9],
  isMirrored: undefined,
};

/** Flatfishes, seen from their eyed side. */
export const FLATFISH_SHAPES = {
  flounder,
  plaice,
  halibut,
  sole,
  tonguesole,
};
