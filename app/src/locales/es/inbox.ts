import type {inbox as english} from '../en/inbox';

export const inbox: typeof english = {
  empty: 'Aún no hay nada',
  emptyHint: 'Aquí verás solicitudes, decisiones y nóminas nuevas.',
  markAll: 'Marcar todo como leído',
  unread: 'Nuevo',
  title: {
    correction_requested: 'Solicitud de corrección',
    correction_approved: 'Corrección aprobada',
    correction_rejected: 'Corrección rechazada',
    leave_requested: 'Solicitud de permiso',
    leave_approved: 'Permiso aprobado',
    leave_rejected: 'Permiso rechazado',
    day_approved: 'Asistencia aprobada',
    day_rejected: 'Asistencia rechazada',
    payslip_uploaded: 'Nueva nómina',
  },
  text: {
    correction_requested:
      '{{name}} pidió corregir el {{day, lowercase}} en tu nombre.',
    correction_requested_another:
      '{{owner}} pide corregir el {{day, lowercase}}.',
    correction_approved:
      '{{name}} aprobó tu corrección del {{day, lowercase}}.',
    correction_approved_another:
      '{{name}} aprobó la corrección de {{owner}} del {{day, lowercase}}.',
    correction_rejected:
      '{{name}} rechazó tu corrección del {{day, lowercase}}.',
    correction_rejected_another:
      '{{name}} rechazó la corrección de {{owner}} del {{day, lowercase}}.',
    leave_requested:
      '{{name}} pidió en tu nombre un permiso desde el {{day, lowercase}}.',
    leave_requested_another:
      '{{owner}} pide un permiso desde el {{day, lowercase}}.',
    leave_approved:
      '{{name}} aprobó tu solicitud de permiso desde el {{day, lowercase}}.',
    leave_approved_another:
      '{{name}} aprobó el permiso de {{owner}} desde el {{day, lowercase}}.',
    leave_rejected:
      '{{name}} rechazó tu solicitud de permiso desde el {{day, lowercase}}.',
    leave_rejected_another:
      '{{name}} rechazó el permiso de {{owner}} desde el {{day, lowercase}}.',
    day_approved: '{{name}} aprobó tus horas del {{day, lowercase}}.',
    day_approved_several:
      '{{name}} aprobó tus horas de {{days}} días: {{dates}}.',
    day_rejected: '{{name}} rechazó tus horas del {{day, lowercase}}.',
    payslip_uploaded: '{{month}}: tu nómina ya está disponible.',
  },
};
