export const accountMessages = {
  not_signed_in: {
    en: 'Sign in to continue.',
    es: 'Inicia sesión para continuar.',
  },
  deactivated: {
    en: 'This account has been deactivated. Ask your admin.',
    es: 'Esta cuenta está desactivada. Consulta a tu administrador.',
  },
  wrong_sign_in: {
    en: 'The email or password is wrong.',
    es: 'El correo o la contraseña no son correctos.',
  },
  wrong_password: {
    en: 'This is not your current password.',
    es: 'Esta no es tu contraseña actual.',
  },
  which_organisation: {
    en: 'Choose the organisation to sign in to.',
    es: 'Elige la organización en la que quieres entrar.',
  },
  common_password: {
    en: 'This password is too common. Choose one that is harder to guess.',
    es: 'Esta contraseña es demasiado común. Elige otra más difícil de adivinar.',
  },
  bad_invite_code: {
    en: 'This invite code is wrong, used or expired. Ask your admin for a new invite.',
    es: 'Este código de invitación es incorrecto, ya se usó o ha caducado. Pide otra invitación a tu administrador.',
  },
  bad_reset_code: {
    en: 'This reset code is wrong, used or expired. Ask for a new one.',
    es: 'Este código es incorrecto, ya se usó o ha caducado. Pide uno nuevo.',
  },
  bad_code: {
    en: 'This code is wrong, used or expired. If you have chosen a password already, sign in with it. If not, ask for a new code.',
    es: 'Este código es incorrecto, ya se usó o ha caducado. Si ya elegiste una contraseña, inicia sesión con ella. Si no, pide un código nuevo.',
  },
  bad_setup_code: {
    en: 'Enter the set-up code from the link that the server printed when it started.',
    es: 'Escribe el código de instalación del enlace que mostró el servidor al arrancar.',
  },
  organisation_exists: {
    en: 'An earlier try created this organisation, with what was typed then. Sign in with that email and password, and change the rest in Settings.',
    es: 'Un intento anterior creó esta organización con los datos de entonces. Inicia sesión con ese correo y esa contraseña, y cambia lo demás en Ajustes.',
  },
  first_office: {en: 'Main office', es: 'Oficina principal'},
  signup_closed: {
    en: 'This server already has its organisation. Ask its admin for an invite.',
    es: 'Este servidor ya tiene su organización. Pide una invitación a su administrador.',
  },
};
