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
  lateralLine: '64,.4 74,.3 86,.28 106,.46 196,.5',
  shading: 'top',
};

const plaice: FishShape = {
  ...flounder,
  mouth: '16,63.5 21,65 26,68',
  lateralLine: '64,.44 80,.44 100,.47 130,.5 196,.5',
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
  lateralLine: '52,.5 120,.5 204,.5',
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

const dab: FishShape = {
  ...plaice,
  lateralLine: flounder.lateralLine,
};

const sanddab: FishShape = {
  ...flounder,
  lateralLine: plaice.lateralLine,
};

const starryFlounder: FishShape = {
  ...plaice,
  tail: ['square', 30, 20],
  isMirrored: undefined,
};

const turbot: FishShape = {
  ...flounder,
  back: '30,63! 40,48 62,26 96,14 128,17 156,34 176,51 184,54 190,53',
  belly: '36,73 60,94 96,106 128,103 156,86 176,70 184,67 190,68',
  dorsalFins: [['fringe', 42, 180, 13]],
  ventralFins: [
    ['pelvic', 52, 62, 8],
    ['fringe', 66, 180, 13],
  ],
  eye: [48, 57, 2.8],
  secondEye: [53, 49, 2.8],
  gillX: 72,
  mouth: '30,63.5 38,67 45,74',
  lateralLine: '74,.42 84,.35 96,.34 114,.47 188,.5',
};

/** Flatfishes, seen from their eyed side. */
export const FLATFISH_SHAPES = {
  flounder,
  plaice,
  halibut,
  sole,
  tonguesole,
  dab,
  sanddab,
  starryFlounder,
  turbot,
};
