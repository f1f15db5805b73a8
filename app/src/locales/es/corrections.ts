import type {corrections as english} from '../en/corrections';

export const corrections: typeof english = {
  one: 'Corrección',
  punchAt: {in: 'Entrada a las {{time}}', out: 'Salida a las {{time}}'},
  when: 'Fecha y hora',
  effect: 'Cómo cambia el {{day, lowercase}}',
  before: 'Antes',
  after: 'Después',
  empty: 'Aún no hay correcciones',
  emptyHint:
    '¿Olvidaste fichar? Solicita una corrección para añadir el fichaje.',
  pick: 'Elige una solicitud',
  form: {
    person: 'Empleado',
    date: 'Fecha',
    type: 'Fichaje que falta',
    time: 'Hora',
    nextDay: 'Pasada la medianoche',
    nextDayHint: 'La hora es del día natural siguiente.',
    outcome: 'Si se aprueba: {{hours}}',
    submit: 'Enviar solicitud',
    sent: 'Corrección solicitada',
  },
};
