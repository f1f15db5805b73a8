export const profile = {
  work: 'Work',
  workHint: 'An admin can change these details.',
  editContact: 'Edit contact details',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  passwordChanged: 'Password changed',
};
