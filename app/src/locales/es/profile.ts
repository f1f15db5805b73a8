import type {profile as english} from '../en/profile';

export const profile: typeof english = {
  work: 'Trabajo',
  workHint: 'Un administrador puede cambiar estos datos.',
  editContact: 'Editar datos de contacto',
  changePassword: 'Cambiar la contraseña',
  currentPassword: 'Contraseña actual',
  passwordChanged: 'Contraseña cambiada',
};
