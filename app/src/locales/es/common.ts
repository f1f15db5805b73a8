import type {common as english} from '../en/common';

export const common: typeof english = {
  appName: 'Hrms',
  back: 'Atrás',
  cancel: 'Cancelar',
  choose: 'Elegir',
  clearField: 'Borrar {{label}}',
  clearSearch: 'Borrar la búsqueda',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  edit: 'Editar',
  save: 'Guardar',
  saved: 'Guardado',
  retry: 'Reintentar',
  loading: 'Cargando',
  loadFailed: 'No se pudo cargar',
  lastUpdated: 'Última actualización: {{when}}',
  cutShort:
    'Esta lista continúa, pero no se pudo cargar el resto. Inténtalo de nuevo cuando tengas conexión.',
  yes: 'Sí',
  no: 'No',
  notSet: 'Sin indicar',
  optional: 'opcional',
  previous: {
    week: 'Semana anterior',
    month: 'Mes anterior',
    year: 'Año anterior',
  },
  next: {
    week: 'Semana siguiente',
    month: 'Mes siguiente',
    year: 'Año siguiente',
  },
  showPassword: 'Mostrar la contraseña',
  hidePassword: 'Ocultar la contraseña',
  passwordHint: 'Al menos 10 caracteres. Varias palabras sueltas van bien.',
  duration: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    both: '{{hours}} h {{minutes}} min',
  },
  role: {employee: 'Empleado', manager: 'Responsable', admin: 'Administrador'},
  error: {
    offline:
      'No se puede conectar con el servidor. Revisa la conexión y vuelve a intentarlo.',
    unexpected: 'Algo ha fallado. Vuelve a intentarlo.',
    crashed: 'No se pudo mostrar esta pantalla',
  },
  outcome: {
    notSaved:
      'El servidor no ha respondido y, por ahora, esto no está guardado. Inténtalo de nuevo.',
    unknown:
      'No se puede conectar con el servidor, así que no se sabe si se ha guardado. Comprueba la conexión; puedes reintentarlo sin riesgo.',
    notAmended:
      'Al final se guardó un intento anterior, con lo que habías escrito entonces. Lo que has cambiado después no está guardado.',
    savedEarlier:
      'Al final se guardó un intento anterior, con lo que habías escrito entonces. Revísalo antes de enviar también este.',
  },
  change: {
    set: '{{field}}: ahora es {{to}}',
    changed: '{{field}}: pasó de {{from}} a {{to}}',
    removed: '{{field}}: se quitó (era {{from}})',
  },
  conflict: {
    title: 'Alguien ha guardado antes',
    intro:
      'Los datos han cambiado mientras los editabas. Lo que has escrito sigue aquí, aún sin guardar.',
    taken: 'Sus cambios, que se mantienen',
    both: '{{field}}: hay dos cambios. ¿Cuál se queda?',
    mine: 'El tuyo',
    theirs: 'El suyo, ya guardado',
    review: 'Volver al formulario',
    save: 'Guardar mis cambios',
  },
  unsaved: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito aquí no se ha guardado.',
    unsure: 'No se sabe si lo que has escrito aquí se ha guardado.',
    discard: 'Descartar',
    keep: 'Seguir editando',
  },
  person: {
    search: 'Buscar por nombre, correo o código',
    none: 'No se ha encontrado a nadie',
    noneHint: 'Revisa lo escrito o prueba con menos palabras.',
    near: 'No hay coincidencias exactas. Estos nombres se parecen.',
  },
  menu: {
    label: 'Menú principal',
    group: {mine: 'Mi trabajo', team: 'Mi equipo', admin: 'Organización'},
    Home: 'Inicio',
    History: 'Historial',
    Corrections: 'Correcciones',
    Leave: 'Permisos',
    Holidays: 'Festivos',
    Payslips: 'Nóminas',
    Inbox: 'Avisos',
    Approvals: 'Aprobar',
    TeamToday: 'Equipo',
    Employees: 'Empleados',
    Timesheet: 'Hoja de horas',
    Settings: 'Ajustes',
    Profile: 'Perfil',
    More: 'Más',
    signOut: 'Cerrar sesión',
  },
};
