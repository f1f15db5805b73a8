import type {profile as english} from '../en/profile';

export const profile: typeof english = {
  work: 'Trabajo',
  workHint: 'Un administrador puede cambiar estos datos.',
  code: 'Código de empleado',
  role: 'Rol',
  department: 'Departamento',
  manager: 'Responsable',
  joinDate: 'Fecha de alta',
  contact: 'Contacto',
  editContact: 'Editar datos de contacto',
  phone: 'Teléfono',
  address: 'Dirección',
  language: 'Idioma',
  changePassword: 'Cambiar la contraseña',
  currentPassword: 'Contraseña actual',
  passwordChanged: 'Contraseña cambiada',
};
