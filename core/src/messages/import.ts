export const importMessages = {
  sheet_too_complex: {
    en: 'This spreadsheet is too large to handle. Use CSV, or fewer rows and columns.',
    es: 'Esta hoja de cálculo es demasiado grande. Usa CSV, o menos filas y columnas.',
  },
  sheets_busy: {
    en: 'The server is busy with other spreadsheets. Try again in a minute.',
    es: 'El servidor está ocupado con otras hojas de cálculo. Vuelve a intentarlo en un minuto.',
  },
};
