const columns = {
  column_code: {en: 'Employee code', es: 'Código de empleado'},
  column_name: {en: 'Full name', es: 'Nombre completo'},
  column_firstName: {en: 'First name', es: 'Nombre de pila'},
  column_middleName: {en: 'Middle name', es: 'Segundo nombre'},
  column_lastName: {en: 'Last name', es: 'Apellidos'},
  column_email: {en: 'Work email', es: 'Correo de trabajo'},
  column_role: {en: 'Role', es: 'Rol'},
  column_manager: {en: 'Manager', es: 'Responsable'},
  column_joinDate: {en: 'Join date', es: 'Fecha de alta'},
  column_department: {en: 'Department', es: 'Departamento'},
  column_jobTitle: {en: 'Job title', es: 'Puesto'},
  column_phone: {en: 'Phone', es: 'Teléfono'},
  column_address: {en: 'Address', es: 'Dirección'},
  column_language: {en: 'Language', es: 'Idioma'},
  column_status: {en: 'Status', es: 'Estado'},
  column_inactive: {en: 'Has left', es: 'De baja'},
  column_lastDay: {en: 'Last day', es: 'Último día'},
  column_workDays: {en: 'Work days', es: 'Días laborables'},
  column_shiftStart: {en: 'Shift start', es: 'Inicio del turno'},
  column_shiftEnd: {en: 'Shift end', es: 'Fin del turno'},
  column_source_row: {en: 'Row in the file', es: 'Fila del archivo'},
  column_problem: {en: 'Problem', es: 'Problema'},
  sheet_employees: {en: 'employees', es: 'empleados'},
  sheet_template: {en: 'employees-template', es: 'plantilla-empleados'},
  sheet_errors: {en: 'rows-with-errors', es: 'filas-con-errores'},
};

const files = {
  sheet_too_complex: {
    en: 'This spreadsheet is too large to handle. Use CSV, or fewer rows and columns.',
    es: 'Esta hoja de cálculo es demasiado grande. Usa CSV, o menos filas y columnas.',
  },
  sheets_busy: {
    en: 'The server is busy with other spreadsheets. Try again in a minute.',
    es: 'El servidor está ocupado con otras hojas de cálculo. Vuelve a intentarlo en un minuto.',
  },
  import_empty: {
    en: 'The file has no people in it. Put the column names in one row, and one person in each row below.',
    es: 'El archivo no contiene a nadie. Pon los nombres de las columnas en una fila y una persona en cada fila siguiente.',
  },
  import_wrong_type: {
    en: 'This is a {{type}} file, which cannot be imported. Save or export the list as XLSX or CSV.',
    es: 'Este archivo es de tipo {{type}} y no se puede importar. Guarda o exporta la lista como XLSX o CSV.',
  },
  import_not_text: {
    en: 'This file is neither a workbook nor CSV text. Save the list as XLSX or CSV.',
    es: 'Este archivo no es un libro ni un texto CSV. Guarda la lista como XLSX o CSV.',
  },
  import_old_excel: {
    en: 'This is an old Office file, such as .xls. Open it and save it as XLSX or CSV.',
    es: 'Es un archivo de Office antiguo, como .xls. Ábrelo y guárdalo como XLSX o CSV.',
  },
  import_protected: {
    en: 'The workbook is protected by a password. Save a copy without the password, and import that.',
    es: 'El libro está protegido con contraseña. Guarda una copia sin contraseña e impórtala.',
  },
  import_damaged: {
    en: 'The workbook is cut off or damaged. Download or save it again as XLSX, or use CSV.',
    es: 'El libro está incompleto o dañado. Descárgalo o guárdalo de nuevo como XLSX, o usa CSV.',
  },
  import_unpacks_too_large: {
    en: 'The workbook unpacks to more than {{limit}} MB. Copy the list into a new workbook, or save it as CSV.',
    es: 'El libro ocupa más de {{limit}} MB al descomprimirlo. Copia la lista en un libro nuevo o guárdala como CSV.',
  },
  import_broken_row: {
    en: 'Row {{row}} opens a quotation mark that never closes, or is far too long. Correct it, or save the file again.',
    es: 'La fila {{row}} abre unas comillas que no se cierran, o es demasiado larga. Corrígela o guarda el archivo de nuevo.',
  },
  import_too_many_rows: {
    en: 'The file has more than {{limit}} rows. Split it, and import the managers first.',
    es: 'El archivo tiene más de {{limit}} filas. Divídelo e importa primero a los responsables.',
  },
  import_too_many_columns: {
    en: 'The file has more than {{limit}} columns. Delete the ones that you do not need.',
    es: 'El archivo tiene más de {{limit}} columnas. Elimina las que no necesites.',
  },
  import_too_many_turns: {
    en: 'One import can deactivate, rehire or demote at most {{limit}} people. Split the file.',
    es: 'Una importación puede dar de baja, readmitir o quitar el rol a {{limit}} personas como máximo. Divide el archivo.',
  },
  import_bad_encoding: {
    en: 'This encoding is not known. Use a name such as utf-8 or windows-1252.',
    es: 'Esta codificación no se conoce. Usa un nombre como utf-8 o windows-1252.',
  },
  import_no_sheet: {
    en: 'The workbook has no sheet named “{{name}}”.',
    es: 'El libro no tiene ninguna hoja llamada «{{name}}».',
  },
  import_bad_columns: {
    en: 'Give the columns as JSON, such as {"Login": "email"}.',
    es: 'Indica las columnas como JSON, por ejemplo {"Usuario": "email"}.',
  },
  import_no_column: {
    en: 'The file has no column named “{{name}}”.',
    es: 'El archivo no tiene ninguna columna llamada «{{name}}».',
  },
  import_column_twice: {
    en: 'Two columns are set to “{{name}}”. Keep one of them.',
    es: 'Hay dos columnas asignadas a «{{name}}». Deja solo una.',
  },
  no_email_column: {
    en: 'No column of email addresses was found. Say which column holds them, or add one named “Email”.',
    es: 'No se encontró ninguna columna de correos. Indica cuál los contiene o añade una llamada «Correo».',
  },
  ambiguous_dates: {
    en: 'The dates under “{{column}}” do not show whether the day or the month comes first (row {{row}}: {{value}}). Choose the order.',
    es: 'Las fechas de «{{column}}» no aclaran si va primero el día o el mes (fila {{row}}: {{value}}). Elige el orden.',
  },
  import_has_errors: {
    en: 'Nothing was imported, because some rows have errors ({{failed}}). Correct them, or choose to leave them out.',
    es: 'No se ha importado nada porque hay filas con errores ({{failed}}). Corrígelas o elige omitirlas.',
  },
  import_changed: {
    en: 'Nothing was imported, because records have changed since the preview. Check the new preview.',
    es: 'No se ha importado nada porque hay registros que han cambiado desde la vista previa. Revisa la nueva vista previa.',
  },
  import_tangled: {
    en: 'Too many rows depend on rows with errors. Import the people without the manager column first.',
    es: 'Demasiadas filas dependen de filas con errores. Importa primero a las personas sin la columna de responsable.',
  },
};

const rows = {
  row_too_wide: {
    en: 'This row has more cells than the header. Put quotation marks around any value that contains the separator.',
    es: 'Esta fila tiene más celdas que el encabezado. Pon entre comillas los valores que contengan el separador.',
  },
  row_bad_date: {
    en: '“{{value}}” is not a real date. Write it like 2024-04-30.',
    es: '«{{value}}» no es una fecha real. Escríbela como 2024-04-30.',
  },
  row_date_order: {
    en: '“{{value}}” has day and month the other way round from the rest of the column.',
    es: '«{{value}}» tiene el día y el mes al revés que el resto de la columna.',
  },
  row_bad_role: {
    en: '“{{value}}” is not a role. Use employee, manager or admin.',
    es: '«{{value}}» no es un rol. Usa empleado, responsable o administrador.',
  },
  row_bad_status: {
    en: '“{{value}}” does not say whether this person still works here. Use active or inactive.',
    es: '«{{value}}» no aclara si esta persona sigue en la empresa. Usa activo o inactivo.',
  },
  row_bad_flag: {
    en: '“{{value}}” is neither yes nor no.',
    es: '«{{value}}» no es ni sí ni no.',
  },
  row_bad_days: {
    en: '“{{value}}” is not a list of weekdays. Write it like Mon-Fri, or Mon, Wed, Sat.',
    es: '«{{value}}» no es una lista de días. Escríbela como lun-vie, o lun, mié, sáb.',
  },
  row_rounded_number: {
    en: 'A spreadsheet has shortened this number to {{value}}. Format the column as text and enter it again.',
    es: 'Una hoja de cálculo ha abreviado este número a {{value}}. Da formato de texto a la columna y escríbelo de nuevo.',
  },
  row_needs_name: {
    en: 'A new person needs a name.',
    es: 'Una persona nueva necesita un nombre.',
  },
  row_needs_email: {
    en: 'A new person needs an email address.',
    es: 'Una persona nueva necesita un correo.',
  },
  row_repeats: {
    en: '“{{value}}” is already in row {{row}}.',
    es: '«{{value}}» ya está en la fila {{row}}.',
  },
  row_same_record: {
    en: 'Row {{row}} is already about {{name}}.',
    es: 'La fila {{row}} ya corresponde a {{name}}.',
  },
  row_two_records: {
    en: 'The code belongs to {{codeHolder}}, but the email to {{emailHolder}}.',
    es: 'El código es de {{codeHolder}}, pero el correo es de {{emailHolder}}.',
  },
  row_other_person: {
    en: 'This code belongs to {{name}} ({{email}}). Give a new person another code.',
    es: 'Este código es de {{name}} ({{email}}). Si es una persona nueva, dale otro código.',
  },
  row_unknown_manager: {
    en: 'Nobody in the file or on record has the email, code or name “{{value}}”.',
    es: 'Nadie tiene el correo, código o nombre «{{value}}», ni en el archivo ni en los registros.',
  },
  row_several_managers: {
    en: 'Several people are called “{{value}}”. Name the manager by email or code.',
    es: 'Hay varias personas llamadas «{{value}}». Indica al responsable por su correo o código.',
  },
  row_manager_failed: {
    en: 'The manager is in row {{row}}, which has an error. Correct that row.',
    es: 'El responsable está en la fila {{row}}, que tiene un error. Corrige esa fila.',
  },
};

export const importMessages = {...columns, ...files, ...rows};
