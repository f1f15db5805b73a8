import type {home as english} from '../en/home';

export const home: typeof english = {
  punch: {in: 'Fichar entrada', out: 'Fichar salida'},
  punched: {
    in: 'Entrada fichada a las {{time}}',
    out: 'Salida fichada a las {{time}}',
  },
  step: {
    locating: 'Buscando tu ubicación…',
    sending: 'Registrando tu fichaje…',
  },
  offline: 'Sin conexión: el fichaje no se ha registrado, inténtalo de nuevo',
  arrived: 'Se perdió la conexión, pero tu fichaje sí llegó.',
  unconfirmed:
    'Si aun así llegó al servidor, aparecerá aquí cuando vuelva la conexión.',
  noFix: {
    denied: 'Permite la ubicación la próxima vez para evitar esta marca.',
    blocked: 'Permite la ubicación en los ajustes para evitar esta marca.',
    off: 'Activa la ubicación para evitar esta marca.',
    timeout: 'No se encontró tu posición a tiempo.',
  },
  partMissing: 'No se pudo cargar una parte de esta pantalla',
  openSettings: 'Abrir ajustes',
  stillIn: 'Tu entrada del {{day, lowercase}} sigue abierta.',
  startNewDay: 'Lo olvidé: empezar otro día',
  blocked: {
    approved:
      'El día de hoy está aprobado y cerrado. Para añadir tiempo hace falta una corrección.',
    not_joined: 'Podrás fichar a partir de tu fecha de incorporación.',
    left: 'Tu último día de trabajo ya ha pasado.',
  },
  workedToday: 'Trabajado hoy',
  workedOn: 'Trabajado el {{day, lowercase}}',
  missing: {
    in: 'Falta la entrada del {{day, lowercase}}',
    out: 'Falta la salida del {{day, lowercase}}',
  },
  showMore: 'Mostrar {{more}} más',
  balances: 'Saldo de permisos',
  toDecide: 'Esperan tu decisión',
  pending_one: '{{count}} solicitud pendiente',
  pending_other: '{{count}} solicitudes pendientes',
  nonePending: 'Sin solicitudes pendientes',
  myRequests: 'Mis solicitudes',
  nextHoliday: 'Próximo festivo · {{day}}',
  noHoliday: 'No hay festivos próximos',
  noApprover:
    'Tus días y solicitudes quedarán pendientes hasta que tengas responsable o haya un segundo administrador.',
  unread: 'Avisos, {{unread}} sin leer',
  setup: {
    title: 'Primeros pasos',
    people: {
      title: 'Añade personas',
      hint: 'Una a una o desde una hoja de cálculo',
    },
    office: {
      title: 'Define una oficina',
      hint: 'Marca los fichajes hechos fuera',
    },
    leaveTypes: {title: 'Añade tipos de permiso', hint: 'Con sus días al año'},
  },
};
