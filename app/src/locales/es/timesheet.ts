import type {timesheet as english} from '../en/timesheet';

export const timesheet: typeof english = {
  running: 'Este mes no ha terminado, así que sus cifras aún cambiarán.',
  resolved: 'No queda nada por resolver en este mes.',
  unresolved: 'Aún sin resolver',
  unresolvedHint:
    'Puedes exportar ya. El archivo lo separa del tiempo aprobado.',
  open: {
    pendingDays: 'Días por aprobar',
    openCorrections: 'Correcciones abiertas',
    openLeave: 'Permisos por decidir',
    incompleteDays: 'Días incompletos',
    rejectedDays: 'Días rechazados',
  },
  inDetail: 'Figuran en el detalle diario',
  format: 'Archivo',
  kind: {xlsx: 'Excel (XLSX)', csv: 'CSV', detail: 'Detalle diario (CSV)'},
  perPerson: 'Una fila por persona',
  perDay: 'Una fila por persona y día',
  export: 'Exportar',
  file: 'hoja-de-horas',
  detailFile: 'hoja-de-horas-dias',
};
