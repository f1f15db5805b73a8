import type {files as english} from '../en/files';

export const files: typeof english = {
  camera: 'Hacer foto',
  library: 'Elegir foto',
  pdf: 'Elegir PDF',
  chooseAgain: 'Elegir el archivo de nuevo',
  limit: 'Hasta {{megabytes}} MB.',
  noCamera: 'Este dispositivo no tiene cámara. Elige una foto.',
  unreadable: 'No se pudo leer este archivo. Elige otro.',
};
