import type {workplace as english} from '../en/workplace';

export const workplace: typeof english = {
  workDays: 'Días laborables',
  shiftStart: 'Inicio del turno',
  shiftEnd: 'Fin del turno',
  overnight: 'Este turno termina a la mañana siguiente.',
  timeZone: 'Zona horaria',
  zoneSearch: 'Buscar por ciudad o país',
  noZone: 'No se ha encontrado esa zona',
  noZoneHint:
    'Prueba con tu país o con el nombre en inglés de la ciudad grande más cercana.',
  officeHint:
    'Un fichaje fuera de este círculo se registra igualmente y se marca como fuera de la oficina.',
  officeName: 'Nombre de la oficina',
  usePosition: 'Usar mi ubicación actual',
  found: 'Ubicación encontrada, con un margen de {{metres}} m.',
  noFix: {
    denied:
      'No has permitido la ubicación. Permítela o escribe las coordenadas.',
    blocked:
      'La ubicación está bloqueada para esta app. Permítela en los ajustes o escribe las coordenadas.',
    off: 'La ubicación está desactivada. Actívala o escribe las coordenadas.',
    timeout:
      'No se encontró la ubicación. Vuelve a intentarlo o escribe las coordenadas.',
  },
  lat: 'Latitud',
  lng: 'Longitud',
  radius: 'Radio en metros',
  radiusSlider: 'Ajustar el radio',
  saveOffice: 'Guardar ubicación',
};
