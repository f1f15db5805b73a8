export const generalMessages = {
  invalid: {en: 'Check the marked fields.', es: 'Revisa los campos marcados.'},
  unreadable: {
    en: 'The request could not be read.',
    es: 'No se pudo leer la solicitud.',
  },
  too_large: {
    en: 'The request is too large.',
    es: 'La solicitud es demasiado grande.',
  },
  wrong_content_type: {
    en: 'This kind of content is not accepted here.',
    es: 'Aquí no se acepta este tipo de contenido.',
  },
  not_found: {
    en: 'This does not exist, or no longer does.',
    es: 'Esto no existe o ya no existe.',
  },
  forbidden: {
    en: 'You are not allowed to do this.',
    es: 'No tienes permiso para hacer esto.',
  },
  too_often: {
    en: 'Too many attempts. Try again in {{minutes}} min.',
    es: 'Demasiados intentos. Vuelve a intentarlo en {{minutes}} min.',
  },
  caller_busy: {
    en: 'You already have {{limit}} requests like this one waiting. Try again in a moment.',
    es: 'Ya tienes {{limit}} solicitudes como esta en espera. Vuelve a intentarlo en un momento.',
  },
  organisation_busy: {
    en: 'Your organisation already has {{limit}} requests like this one waiting. Try again in a moment.',
    es: 'Tu organización ya tiene {{limit}} solicitudes como esta en espera. Vuelve a intentarlo en un momento.',
  },
  address_busy: {
    en: 'Your network already has {{limit}} requests like this one waiting. Try again in a moment.',
    es: 'Tu red ya tiene {{limit}} solicitudes como esta en espera. Vuelve a intentarlo en un momento.',
  },
  server_busy: {
    en: 'The server already has {{limit}} requests like this one waiting. Try again in a moment.',
    es: 'El servidor ya tiene {{limit}} solicitudes como esta en espera. Vuelve a intentarlo en un momento.',
  },
  connection_busy: {
    en: 'A connection can have {{limit}} unanswered requests. Read their replies before you send more.',
    es: 'Una conexión puede tener {{limit}} solicitudes sin responder. Lee sus respuestas antes de enviar más.',
  },
  waited_too_long: {
    en: 'The server is busy, and did not get to this within {{limit}} seconds. Try again in a moment.',
    es: 'El servidor está ocupado y no ha podido atender esto en {{limit}} segundos. Vuelve a intentarlo en un momento.',
  },
  unavailable: {
    en: 'The server cannot reach or write its database right now. Try again shortly.',
    es: 'El servidor no puede acceder a su base de datos o escribir en ella. Vuelve a intentarlo en un momento.',
  },
  server_fault: {
    en: 'Something went wrong on the server. Try again.',
    es: 'Algo ha fallado en el servidor. Vuelve a intentarlo.',
  },
  local_only: {
    en: 'This server is a local trial. Set PUBLIC_URL to reach it from elsewhere.',
    es: 'Este servidor es una prueba local. Define PUBLIC_URL para acceder desde otro lugar.',
  },
  https_only: {
    en: 'Use the https address of this server.',
    es: 'Usa la dirección https de este servidor.',
  },
  bad_cursor: {
    en: 'This page marker is not valid. Start from the first page.',
    es: 'Este marcador de página no es válido. Empieza por la primera página.',
  },
  file_missing: {en: 'Attach a file.', es: 'Adjunta un archivo.'},
  file_too_large: {
    en: 'The file is larger than {{megabytes}} MB.',
    es: 'El archivo ocupa más de {{megabytes}} MB.',
  },

  required: {en: 'Fill this in.', es: 'Rellena este campo.'},
  wrong_value: {en: 'This value is not valid.', es: 'Este valor no es válido.'},
  not_a_number: {en: 'Enter a number.', es: 'Escribe un número.'},
  not_a_whole_number: {
    en: 'Enter a whole number.',
    es: 'Escribe un número entero.',
  },
  one_of: {
    en: 'Choose one of: {{values}}.',
    es: 'Elige una opción: {{values}}.',
  },
  text_too_short: {
    en: 'Use at least {{limit}} characters.',
    es: 'Usa al menos {{limit}} caracteres.',
  },
  text_too_long: {
    en: 'Use at most {{limit}} characters.',
    es: 'Usa como máximo {{limit}} caracteres.',
  },
  number_too_small: {
    en: 'Enter {{limit}} or more.',
    es: 'Escribe {{limit}} o más.',
  },
  number_too_big: {
    en: 'Enter {{limit}} or less.',
    es: 'Escribe {{limit}} o menos.',
  },
  too_few: {en: 'Choose at least {{limit}}.', es: 'Elige al menos {{limit}}.'},
  too_many: {
    en: 'Choose at most {{limit}}.',
    es: 'Elige como máximo {{limit}}.',
  },
  control_characters: {
    en: 'Remove the hidden control characters.',
    es: 'Quita los caracteres de control ocultos.',
  },
  bad_email: {
    en: 'Enter an email address like name@example.com.',
    es: 'Escribe un correo como nombre@example.com.',
  },
  bad_date: {
    en: 'Enter a real date between 1900 and 2199, as YYYY-MM-DD.',
    es: 'Escribe una fecha real entre 1900 y 2199, como AAAA-MM-DD.',
  },
  bad_month: {
    en: 'Enter a month as YYYY-MM.',
    es: 'Escribe un mes como AAAA-MM.',
  },
  bad_time: {en: 'Enter a time as HH:mm.', es: 'Escribe una hora como HH:mm.'},
  bad_time_zone: {
    en: 'Choose a time zone like Europe/Madrid.',
    es: 'Elige una zona horaria como Europe/Madrid.',
  },
  empty_shift: {
    en: 'The shift must end at another time than it starts.',
    es: 'El turno debe terminar a una hora distinta de la de inicio.',
  },
  half_coordinates: {
    en: 'Give both latitude and longitude, or neither.',
    es: 'Indica la latitud y la longitud, o ninguna.',
  },

  comment_needed: {
    en: 'Add a comment to say why it is rejected.',
    es: 'Añade un comentario con el motivo del rechazo.',
  },
  own_request: {
    en: 'You cannot decide your own request. A manager or another admin must.',
    es: 'No puedes decidir tu propia solicitud. Debe hacerlo un responsable u otro administrador.',
  },
  not_pending: {
    en: 'This is no longer pending.',
    es: 'Esto ya no está pendiente.',
  },
};
