import type {imports as english} from '../en/imports';

export const imports: typeof english = {
  title: 'Importar empleados',
  hint: 'Añade o actualiza a muchas personas a la vez',
  step: 'Paso {{number}} de {{steps}}',
  next: 'Continuar',
  another: 'Importar otro archivo',
  unsure:
    'No ha llegado respuesta. La importación se aplica entera o no se aplica, así que puedes repetirla sin riesgo.',
  changedSinceTry:
    'Puede que tu intento anterior se aplicara, y hay registros que han cambiado. La nueva vista previa muestra lo que queda por importar.',
  noMail:
    'No hay un servidor de correo configurado. Tras importar, selecciona a las personas en la lista para entregarles su invitación.',
  work: {
    sending: 'Enviando el archivo…',
    reading: 'Leyendo y comprobando las filas…',
    applying: 'Guardando las fichas…',
  },
  kind: {
    created: 'Nuevas',
    updated: 'Cambiadas',
    unchanged: 'Sin cambios',
    failed: 'Errores',
  },
  pick: {
    title: 'Elige una hoja de cálculo',
    choose: 'Elegir un archivo',
    any: 'Usa el archivo que ya tienes',
    anyHint:
      'XLSX o CSV, de otro programa de RR. HH. o propio, con el nombre y el correo de trabajo de cada persona. Hasta {{rows}} filas y {{megabytes}} MB.',
    match: 'Añade y actualiza de una vez',
    matchHint:
      'Cada persona se reconoce por su código o, si no, por su correo. Las celdas vacías dejan la ficha como está.',
    safe: 'Revísalo todo antes',
    safeHint: 'No se guarda nada ni se escribe a nadie hasta que tú lo digas.',
    template: '¿Aún no tienes archivo?',
    templateHint:
      'Empieza con una plantilla. Solo hacen falta el nombre y el correo.',
    xlsx: 'Plantilla de Excel',
    csv: 'Plantilla CSV',
  },
  columns: {
    title: 'Comprueba las columnas',
    found_one:
      'Hay {{total}} fila. Bajo cada columna verás sus primeros valores.',
    found_other:
      'Hay {{total}} filas. Bajo cada columna verás sus primeros valores.',
    ignore: 'No importar',
    empty: 'Vacía',
    sheet: 'Hoja',
    encoding: 'Codificación del texto',
    encodingHint: 'Cámbiala si los acentos o las letras se ven mal arriba.',
  },
  dates: {
    title: '¿Primero el día o el mes?',
    why: 'Las fechas de este archivo se pueden leer de dos formas. Tu respuesta vale para todas.',
    question: '¿Qué significa {{value}}?',
    dmy: 'Primero el día',
    mdy: 'Primero el mes',
    impossible: 'Esa fecha no existe',
  },
  preview: {
    title: 'Revisa e importa',
    apply_one: 'Importar {{total}} persona',
    apply_other: 'Importar {{total}} personas',
    nothing:
      'Las fichas ya coinciden con este archivo. No hay nada que importar.',
    failed_one: '{{total}} fila tiene errores. Corrige el archivo u omítela.',
    failed_other:
      '{{total}} filas tienen errores. Corrige el archivo u omítelas.',
    skip: 'Omitir las filas con errores',
    download: 'Descargar filas con errores',
    deactivated_one: 'Se dará de baja a {{total}} persona.',
    deactivated_other: 'Se dará de baja a {{total}} personas.',
    newAdmins_one: '{{total}} persona pasará a ser administradora.',
    newAdmins_other: '{{total}} personas pasarán a ser administradoras.',
    invite_one: 'Invitar por correo a {{total}} persona',
    invite_other: 'Invitar por correo a {{total}} personas',
    inviteHint:
      'También puedes hacerlo más tarde, desde la lista de empleados.',
    ignored: 'No se importa: {{names}}',
    row: 'Fila {{row}}',
    follows: 'Consecuencia de otras filas',
    more: 'Mostrar más',
    rest: 'Y {{total}} más.',
  },
  done: {
    title: 'Importación terminada',
    see: 'Ver empleados',
    invited_one: '{{total}} invitación está en camino.',
    invited_other: '{{total}} invitaciones están en camino.',
    inviteLater:
      'Aún no se ha invitado a nadie. Cuando quieras, invítalos a todos desde el menú de la lista de empleados.',
    skipped_one: 'Se ha omitido {{total}} fila. Corrígela e impórtala después.',
    skipped_other:
      'Se han omitido {{total}} filas. Corrígelas e impórtalas después.',
  },
  export: {
    xlsx: 'Exportar a Excel',
    csv: 'Exportar como CSV',
    everyone: 'Toda la plantilla, bajas incluidas',
    filtered: 'Las personas de la búsqueda y los filtros actuales',
    preparing: 'Preparando el archivo…',
    ready: 'La exportación está lista',
  },
};
