import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  Corrections: {
    path: 'corrections',
    load: () => import('../CorrectionsScreen'),
  },
  NewCorrection: {
    path: 'corrections/new',
    load: () => import('../NewCorrectionScreen'),
  },
  Correction: {
    path: 'corrections/:id',
    load: () => import('../CorrectionScreen'),
  },
};
