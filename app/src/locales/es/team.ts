import type {team as english} from '../en/team';

export const team: typeof english = {
  search: 'Buscar en el equipo',
  empty: 'Aún no hay nadie',
  emptyHint: 'Tu gente aparece aquí cuando acepta su invitación.',
  noMatchHint: 'Prueba otra búsqueda o quita el filtro.',
  pick: 'Elige a una persona',
  pickHint: 'Aquí verás su día.',
};
