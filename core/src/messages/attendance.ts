export const attendanceMessages = {
  already_in: {
    en: 'You are already punched in. Punch out first.',
    es: 'Ya has fichado la entrada. Ficha primero la salida.',
  },
  nothing_to_close: {
    en: 'There is no open punch-in to close. If you missed a punch, request a correction.',
    es: 'No hay ninguna entrada abierta. Si olvidaste fichar, solicita una corrección.',
  },
  day_locked: {
    en: 'This day is already approved. Request a correction to add time to it.',
    es: 'Este día ya está aprobado. Solicita una corrección para añadirle tiempo.',
  },
  not_joined: {
    en: 'You can punch from your join date on.',
    es: 'Podrás fichar a partir de tu fecha de incorporación.',
  },
  employment_over: {
    en: 'Your last working day has passed, so you cannot start a new day.',
    es: 'Tu último día de trabajo ya ha pasado, así que no puedes empezar otra jornada.',
  },
  too_late: {
    en: 'The punch took too long to arrive, and was not recorded. Try again.',
    es: 'El fichaje tardó demasiado en llegar y no se registró. Inténtalo de nuevo.',
  },
  too_many_punches: {
    en: 'A day holds at most {{limit}} punches.',
    es: 'Un día admite como máximo {{limit}} fichajes.',
  },

  day_still_open: {
    en: 'This day is still open. It can be decided once it closes.',
    es: 'Este día sigue abierto. Se podrá decidir cuando se cierre.',
  },
  day_without_punches: {
    en: 'This day has no punches, so it needs no approval.',
    es: 'Este día no tiene fichajes, así que no necesita aprobación.',
  },

  correction_date_future: {
    en: 'This day has not started yet. Choose today or an earlier day.',
    es: 'Este día aún no ha empezado. Elige hoy o un día anterior.',
  },
  correction_too_old: {
    en: 'Only today and the 30 days before it can be corrected.',
    es: 'Solo se pueden corregir el día de hoy y los 30 anteriores.',
  },
  correction_not_employed: {
    en: 'This day lies outside the employment. Choose a day within it.',
    es: 'Este día queda fuera del periodo de empleo. Elige uno que esté dentro.',
  },
  correction_time_future: {
    en: 'This time is still in the future. Ask again once it has passed.',
    es: 'Esta hora aún no ha llegado. Vuelve a solicitarlo cuando haya pasado.',
  },
  correction_time_skipped: {
    en: 'The clocks went forward and skipped this time. Choose one before or after it.',
    es: 'El cambio de horario se saltó esta hora. Elige una anterior o posterior.',
  },
  correction_pending: {
    en: 'A correction of this type is already pending for this day. Cancel it, or wait for the decision.',
    es: 'Ya hay una corrección de este tipo pendiente para este día. Cancélala o espera la decisión.',
  },
  too_many_corrections: {
    en: 'A day takes at most {{limit}} correction requests.',
    es: 'Un día admite como máximo {{limit}} solicitudes de corrección.',
  },
  correction_overlaps: {
    en: 'This would overlap the hours of {{date}}. Check the time, or correct that day first.',
    es: 'Esto se solaparía con las horas del {{date}}. Revisa la hora o corrige antes ese día.',
  },

  timesheet_name: {en: 'timesheet', es: 'parte-de-horas'},
  timesheet_detail_name: {en: 'timesheet-days', es: 'parte-de-horas-dias'},
  timesheet_code: {en: 'Code', es: 'Código'},
  timesheet_person: {en: 'Name', es: 'Nombre'},
  timesheet_department: {en: 'Department', es: 'Departamento'},
  timesheet_present: {en: 'Days present', es: 'Días completos'},
  timesheet_half_day: {en: 'Half days', es: 'Medias jornadas'},
  timesheet_absent: {en: 'Days absent', es: 'Días de ausencia'},
  timesheet_leave: {en: 'Leave days', es: 'Días de permiso'},
  timesheet_holiday: {en: 'Holidays', es: 'Festivos'},
  timesheet_weekend: {en: 'Weekend days', es: 'Días de descanso'},
  timesheet_incomplete: {en: 'Incomplete days', es: 'Días incompletos'},
  timesheet_untracked: {en: 'Days not tracked', es: 'Días sin registro'},
  timesheet_approved_min: {en: 'Approved minutes', es: 'Minutos aprobados'},
  timesheet_pending_min: {en: 'Pending minutes', es: 'Minutos pendientes'},
  timesheet_rejected_min: {en: 'Rejected minutes', es: 'Minutos rechazados'},
  timesheet_weekend_min: {
    en: 'Weekend minutes',
    es: 'Minutos en días de descanso',
  },
  timesheet_holiday_min: {en: 'Holiday minutes', es: 'Minutos en festivos'},
  timesheet_leave_type: {en: 'Leave: {{name}}', es: 'Permiso: {{name}}'},
  timesheet_missing_punches: {
    en: 'Days missing a punch',
    es: 'Días con un fichaje sin hacer',
  },
  timesheet_open_requests: {en: 'Open requests', es: 'Solicitudes abiertas'},
  timesheet_date: {en: 'Date', es: 'Fecha'},
  timesheet_status: {en: 'Status', es: 'Estado'},
  timesheet_first_in: {en: 'First in', es: 'Primera entrada'},
  timesheet_last_out: {en: 'Last out', es: 'Última salida'},
  timesheet_worked_min: {en: 'Worked minutes', es: 'Minutos trabajados'},
  timesheet_approval: {en: 'Approval', es: 'Aprobación'},
  timesheet_flags: {en: 'Flags', es: 'Avisos'},
  timesheet_note: {
    en: 'Holiday or leave type',
    es: 'Festivo o tipo de permiso',
  },
  timesheet_comment: {en: 'Comment', es: 'Comentario'},
};
