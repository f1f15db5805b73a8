import type {payslips as english} from '../en/payslips';

export const payslips: typeof english = {
  upload: 'Subir nómina',
  uploaded: 'Subida el {{date}}',
  none: 'Aún no hay nóminas',
  noneHint:
    'La nómina de cada mes aparece aquí cuando un administrador la sube.',
  employee: 'Empleado',
  chooseEmployee: 'Elige un empleado.',
  month: 'Mes',
  file: 'PDF de la nómina',
  done: '{{month}}: nómina de {{name}} subida',
  seeOf: 'Ver las nóminas de {{name}}',
  remove: {
    label: 'Eliminar nómina: {{month}}',
    title: '¿Eliminar esta nómina?',
    message:
      '{{month}}: {{name}} ya no podrá abrirla. Si descargó una copia, la conserva.',
    done: '{{month}}: nómina de {{name}} eliminada',
  },
  replace: {
    title: '¿Sustituir esta nómina?',
    message:
      '{{month}}: {{name}} ya tiene una nómina. El archivo anterior se eliminará.',
    action: 'Sustituir',
  },
};
