export const fileMessages = {
  upload_quota: {
    en: 'One person can upload {{megabytes}} MB a year, and this file would pass that. Ask an admin to attach it.',
    es: 'Cada persona puede subir {{megabytes}} MB al año, y este archivo superaría ese límite. Pide a un administrador que lo adjunte.',
  },
  file_changed: {
    en: 'The file has changed since you chose it. Choose it again.',
    es: 'El archivo ha cambiado desde que lo elegiste. Elígelo de nuevo.',
  },
};
