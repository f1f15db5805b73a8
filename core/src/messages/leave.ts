export const leaveMessages = {
  not_enough_balance: {en: 'Not enough balance', es: 'Saldo insuficiente'},
  leave_overlap: {
    en: 'These dates overlap the leave from {{from}} to {{to}}. Choose other dates.',
    es: 'Estas fechas se solapan con el permiso del {{from}} al {{to}}. Elige otras fechas.',
  },
  leave_ends_first: {
    en: 'The last day cannot be before the first day.',
    es: 'El último día no puede ser anterior al primero.',
  },
  leave_too_long: {
    en: 'One request covers at most 366 days. Split it into several.',
    es: 'Una solicitud abarca como máximo 366 días. Divídela en varias.',
  },
  leave_no_work_day: {
    en: 'These dates are all days off or holidays. Include a work day.',
    es: 'Estas fechas son días libres o festivos. Incluye un día laborable.',
  },
  leave_outside_employment: {
    en: 'Choose dates between the join date and the last day of work.',
    es: 'Elige fechas entre la fecha de alta y el último día de trabajo.',
  },
  half_day_one_date: {
    en: 'A half day must start and end on the same date.',
    es: 'Un medio día debe empezar y terminar en la misma fecha.',
  },
  half_day_not_allowed: {
    en: '{{name}} can only be taken in whole days.',
    es: '«{{name}}» solo se puede pedir por días completos.',
  },
  attachment_needed: {
    en: '{{name}} needs an attachment. Add a photo or a PDF.',
    es: '«{{name}}» requiere un justificante. Añade una foto o un PDF.',
  },
  too_much_pending_leave: {
    en: '{{limit}} leave requests are already pending. Wait for a decision, or cancel one.',
    es: 'Ya hay {{limit}} solicitudes de permiso pendientes. Espera una decisión o cancela alguna.',
  },
  too_many_leave_requests: {
    en: 'You have made {{limit}} leave requests within {{days}} days, cancelled ones included. Ask an admin to apply for you.',
    es: 'Has hecho {{limit}} solicitudes de permiso en {{days}} días, incluidas las canceladas. Pide a un administrador que lo solicite por ti.',
  },

  leave_type_unknown: {
    en: 'This leave type is not offered. Choose another.',
    es: 'Este tipo de permiso no está disponible. Elige otro.',
  },
  leave_type_name_taken: {
    en: 'A leave type with this name exists already. Edit or restore that one.',
    es: 'Ya existe un tipo de permiso con este nombre. Edítalo o restáuralo.',
  },
  too_many_leave_types: {
    en: 'There can be at most {{limit}} leave types, archived ones included.',
    es: 'Puede haber como máximo {{limit}} tipos de permiso, incluidos los archivados.',
  },
  holiday_date_taken: {
    en: 'This date is already a holiday: {{name}}.',
    es: 'Esta fecha ya es festivo: {{name}}.',
  },
  too_many_holidays: {
    en: 'There can be at most {{limit}} holidays. Remove some from past years.',
    es: 'Puede haber como máximo {{limit}} festivos. Quita algunos de años anteriores.',
  },

  file_wrong_type: {
    en: 'This file is not a PDF, JPEG or PNG. Choose another.',
    es: 'Este archivo no es un PDF, JPEG ni PNG. Elige otro.',
  },
  file_unknown: {
    en: 'This file is not among your uploads. Attach it again.',
    es: 'Este archivo no está entre los que has subido. Vuelve a adjuntarlo.',
  },
  too_many_uploads: {
    en: 'Too many of your uploads are not attached to anything. They are cleared after a day; try again then.',
    es: 'Tienes demasiados archivos subidos sin adjuntar. Se borran al cabo de un día; vuelve a intentarlo entonces.',
  },
  payslip_not_pdf: {
    en: 'A payslip must be a PDF.',
    es: 'La nómina debe ser un PDF.',
  },
  payslip_exists: {
    en: '{{name}} already has a payslip for this month. Confirm to replace it.',
    es: '{{name}} ya tiene una nómina de este mes. Confirma para sustituirla.',
  },
  payslip_file: {en: 'payslip', es: 'nomina'},
  attachment_file: {en: 'leave', es: 'permiso'},
};
