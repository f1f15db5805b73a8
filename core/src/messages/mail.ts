const accessWasReset = {
  en: 'Your access to {{organisation}} was reset',
  es: 'Se ha restablecido tu acceso a {{organisation}}',
};

export const mailMessages = {
  mail_greeting: {en: 'Hello {{name}},', es: 'Hola, {{name}}:'},
  mail_or_code: {
    en: 'Or open the app, connect to {{server}} and type this code:',
    es: 'O abre la aplicación, conéctate a {{server}} y escribe este código:',
  },

  mail_invite_subject: {
    en: 'Your invite to {{organisation}}',
    es: 'Tu invitación a {{organisation}}',
  },
  mail_invite_body: {
    en: '{{organisation}} has invited you to its app for attendance, leave and payslips. Choose a password to get started. You will sign in as {{email}}.',
    es: '{{organisation}} te ha invitado a su aplicación de asistencia, permisos y nóminas. Elige una contraseña para empezar. Iniciarás sesión como {{email}}.',
  },
  mail_invite_action: {en: 'Accept the invite', es: 'Aceptar la invitación'},
  mail_invite_expiry: {
    en: 'The invite works once, until {{until}}.',
    es: 'La invitación sirve una sola vez, hasta el {{until}}.',
  },

  mail_access_reset_subject: accessWasReset,
  mail_access_reset_body: {
    en: 'An admin of {{organisation}} has reset your access. You are signed out everywhere, and your old password no longer works. Choose a new one to sign in again as {{email}}.',
    es: 'Un administrador de {{organisation}} ha restablecido tu acceso. Se han cerrado todas tus sesiones y tu contraseña anterior ya no sirve. Elige una nueva para volver a entrar como {{email}}.',
  },

  mail_access_notice_subject: accessWasReset,
  mail_access_notice_body: {
    en: 'An admin of {{organisation}} has reset your access, so your old password no longer works. If you did not expect this, ask them.',
    es: 'Un administrador de {{organisation}} ha restablecido tu acceso, así que tu contraseña anterior ya no sirve. Si no lo esperabas, consúltale.',
  },

  mail_reset_subject: {
    en: 'Reset your password for {{organisation}}',
    es: 'Restablece tu contraseña de {{organisation}}',
  },
  mail_reset_body: {
    en: 'Someone asked to reset your password for {{organisation}}. If that was not you, ignore this mail: your password stays as it is.',
    es: 'Alguien ha pedido restablecer tu contraseña de {{organisation}}. Si no has sido tú, ignora este correo: tu contraseña no cambia.',
  },
  mail_reset_action: {
    en: 'Choose a new password',
    es: 'Elegir una contraseña nueva',
  },
  mail_reset_expiry: {
    en: 'The code works once, until {{until}}.',
    es: 'El código sirve una sola vez, hasta el {{until}}.',
  },

  mail_email_changed_subject: {
    en: 'Your sign-in email at {{organisation}} has changed',
    es: 'Ha cambiado tu correo de acceso en {{organisation}}',
  },
  mail_email_changed_body: {
    en: 'An admin of {{organisation}} has changed the email that you sign in with to {{email}}. Your password is the same. If you did not expect this, ask them.',
    es: 'Un administrador de {{organisation}} ha cambiado el correo con el que inicias sesión a {{email}}. Tu contraseña es la misma. Si no lo esperabas, consúltale.',
  },
};
