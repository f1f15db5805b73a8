import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  whenItHolds:
    'Un cambio de zona horaria o de horario rige desde el día siguiente. Los días pasados no cambian.',
  changesFrom:
    'Esta zona horaria y este horario rigen desde el {{date, lowercase}}. Hasta entonces se aplican los anteriores.',
  link: {LeaveTypes: 'Tipos de permiso y cupos', Holidays: 'Lista de festivos'},
  office: {
    title: 'Oficinas',
    hint: 'Un fichaje lejos de todas ellas se marca como fuera de la oficina.',
    none: 'Sin oficinas, ningún fichaje se marca como fuera de la oficina.',
    add: 'Añadir oficina',
    edit: 'Editar oficina',
    gone: 'Alguien ha quitado esta oficina. Añádela de nuevo si aún hace falta.',
    remove: 'Quitar',
    removeNamed: 'Quitar {{name}}',
    removeQuestion: '¿Quitar {{name}}?',
    removeHint: 'Los fichajes ya hechos conservan sus marcas.',
  },
};
