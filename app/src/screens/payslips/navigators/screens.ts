import type {ScreenTable} from 'navigation/routes';

export const screens: ScreenTable = {
  Payslips: {path: 'payslips', load: () => import('../PayslipsScreen')},
  PayslipUpload: {
    path: 'payslips/upload',
    access: 'admin',
    load: () => import('../PayslipUploadScreen'),
  },
};
