import type {holidays as english} from '../en/holidays';

export const holidays: typeof english = {
  add: 'Añadir festivo',
  edit: 'Editar festivo',
  name: 'Nombre',
  date: 'Fecha',
  optional: 'Opcional',
  mandatory: 'Obligatorio',
  optionalHint:
    'Igual que un festivo obligatorio, no descuenta días de permiso.',
  none: 'No hay festivos en {{year}}',
  noneForAdmin: 'Añade los días en los que cierra tu organización.',
  noneForOthers: 'Aparecerán aquí cuando tu administrador los añada.',
  removeTitle: '¿Eliminar «{{name}}»?',
  removeMessage: 'Los permisos que incluyan esta fecha se vuelven a calcular.',
};
