export const files = {
  camera: 'Take photo',
  library: 'Choose photo',
  pdf: 'Choose PDF',
  chooseAgain: 'Choose the file again',
  limit: 'Up to {{megabytes}} MB.',
  noCamera: 'This device has no camera. Choose a photo instead.',
  unreadable: 'This file could not be read. Choose another.',
};
