export const employeeMessages = {
  email_taken: {
    en: '{{name}} ({{code}}) already has this email.',
    es: '{{name}} ({{code}}) ya tiene este correo.',
  },
  email_taken_by_leaver: {
    en: 'This email belongs to {{name}} ({{code}}), who is deactivated. Reactivate that record, or use another email.',
    es: 'Este correo es de {{name}} ({{code}}), que está de baja. Reactiva esa ficha o usa otro correo.',
  },
  code_taken: {
    en: '{{name}} already has the code {{code}}.',
    es: '{{name}} ya tiene el código {{code}}.',
  },
  code_taken_by_leaver: {
    en: 'The code {{code}} belongs to {{name}}, who is deactivated. Reactivate that record, or use another code.',
    es: 'El código {{code}} es de {{name}}, que está de baja. Reactiva esa ficha o usa otro código.',
  },
  stale_record: {
    en: 'This record has changed since you opened it. Look at what changed, then save again.',
    es: 'Estos datos han cambiado desde que los abriste. Revisa los cambios y vuelve a guardar.',
  },
  already_saved: {
    en: 'This has already been saved, with other details. Look at what was saved.',
    es: 'Esto ya se ha guardado, con otros datos. Revisa lo que se guardó.',
  },
  id_taken: {
    en: 'This id is in use. Send a new one.',
    es: 'Este identificador ya está en uso. Envía uno nuevo.',
  },

  manager_unknown: {
    en: 'This manager is not in the organisation. Choose another.',
    es: 'Este responsable no está en la organización. Elige otro.',
  },
  manager_deactivated: {
    en: '{{name}} is deactivated and cannot have reports. Choose someone else.',
    es: '{{name}} está de baja y no puede tener personas a su cargo. Elige a otra persona.',
  },
  manager_lacks_role: {
    en: '{{name}} has the role employee. Make them a manager first, or choose someone else.',
    es: '{{name}} tiene el rol de empleado. Dale primero el rol de responsable o elige a otra persona.',
  },
  own_manager: {
    en: 'Nobody can be their own manager.',
    es: 'Nadie puede ser su propio responsable.',
  },
  manager_loop: {
    en: '{{manager}} reports to {{name}}, directly or through others, and so cannot be their manager.',
    es: '{{manager}} depende de {{name}}, directamente o a través de otros, así que no puede ser su responsable.',
  },
  chain_too_long: {
    en: 'Nobody can have more than {{limit}} managers above them. Choose one higher up.',
    es: 'Nadie puede tener más de {{limit}} responsables por encima. Elige uno de un nivel superior.',
  },
  has_reports: {
    en: '{{name}} still has reports. Give them another manager first.',
    es: '{{name}} aún tiene personas a su cargo. Asígnales primero otro responsable.',
  },
  last_admin: {
    en: '{{name}} is the last admin. First make someone else an admin who has accepted their invite and is not leaving.',
    es: '{{name}} es el último administrador. Nombra antes a otra persona que haya aceptado su invitación y no tenga prevista la baja.',
  },

  already_active: {
    en: '{{name}} has already accepted an invite. If they cannot sign in, reset their access.',
    es: '{{name}} ya ha aceptado una invitación. Si no puede entrar, restablece su acceso.',
  },
  not_yet_active: {
    en: '{{name}} has not accepted an invite yet. Send a new invite instead.',
    es: '{{name}} aún no ha aceptado la invitación. Envíale una nueva.',
  },
  record_deactivated: {
    en: '{{name}} is deactivated. Reactivate the record first.',
    es: '{{name}} está de baja. Reactiva primero su ficha.',
  },
  admin_access_protected: {
    en: '{{name}} is an active admin, whose access nobody else can reset. They can use "Forgot password".',
    es: '{{name}} es un administrador activo y nadie más puede restablecer su acceso. Puede usar «He olvidado mi contraseña».',
  },
  admin_email_protected: {
    en: '{{name}} is an active admin, so only they can change their email.',
    es: '{{name}} es un administrador activo, así que nadie más puede cambiar su correo.',
  },

  no_mail_server: {
    en: 'No mail server is set up. Hand the invites over by link, QR code or printed slip.',
    es: 'No hay un servidor de correo configurado. Entrega las invitaciones por enlace, código QR o en papel.',
  },
  too_many_invites: {
    en: '{{name}} has been invited {{limit}} times within a day. Use the last invite, or try again tomorrow.',
    es: '{{name}} ha recibido {{limit}} invitaciones en un día. Usa la última o vuelve a intentarlo mañana.',
  },
  too_many_own_edits: {
    en: 'You have changed your details {{limit}} times within {{days}} days. Ask an admin to make this change.',
    es: 'Has cambiado tus datos {{limit}} veces en {{days}} días. Pide a un administrador que haga este cambio.',
  },
  too_many_schedules: {
    en: 'The working hours of {{name}} have been changed {{limit}} times, and no further change can be kept.',
    es: 'El horario de {{name}} se ha cambiado {{limit}} veces y no se pueden guardar más cambios.',
  },
  too_many_rehires: {
    en: '{{name}} has been rehired {{limit}} times. Add a new record instead.',
    es: '{{name}} se ha reincorporado {{limit}} veces. Crea una ficha nueva.',
  },
  too_many_words: {
    en: 'Search for at most {{limit}} words.',
    es: 'Busca como máximo {{limit}} palabras.',
  },

  own_successor: {
    en: 'Someone who leaves cannot take over their own reports. Choose someone else.',
    es: 'Quien causa baja no puede quedarse con su propio equipo. Elige a otra persona.',
  },
  leaves_before_joining: {
    en: 'The last day ({{lastDay}}) cannot be before the join date ({{joinDate}}).',
    es: 'El último día ({{lastDay}}) no puede ser anterior a la fecha de alta ({{joinDate}}).',
  },
  rejoins_too_early: {
    en: 'Choose a join date after the earlier employment, which ended on {{lastDay}}.',
    es: 'Elige una fecha de alta posterior al periodo anterior, que terminó el {{lastDay}}.',
  },
  already_deactivated: {
    en: '{{name}} is already deactivated.',
    es: '{{name}} ya está de baja.',
  },
  not_leaving: {
    en: '{{name}} is not deactivated and has no last day.',
    es: '{{name}} no está de baja ni tiene fijado un último día.',
  },
  delete_signed_in: {
    en: '{{name}} has signed in, so the record is kept. Deactivate it instead.',
    es: '{{name}} ya ha iniciado sesión, así que su ficha se conserva. Dale de baja en su lugar.',
  },
  delete_referred_to: {
    en: '{{name}} has reports, days, requests or payslips, so the record is kept. Deactivate it instead.',
    es: '{{name}} tiene personas a su cargo, jornadas, solicitudes o nóminas, así que su ficha se conserva. Dale de baja en su lugar.',
  },
};
