const {randomUUID} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {fileURLToPath, pathToFileURL} = require('node:url');
const {device, isAndroid} = require('./state');

const SOURCE = '../../../../node_modules/@react-native-documents/picker/src';
const {errorCodes, isErrorWithCode} = jest.requireActual(`${SOURCE}/errors`);

function write(folder, name, bytes) {
  const file = path.join(device.folder(folder), name);
  fs.writeFileSync(file, bytes);
  return pathToFileURL(file).href;
}

async function pick(options) {
  device.pickers.push(options);
  if (!device.pickedDocument) {
    throw Object.assign(new Error('user canceled the document picker'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  }
  const {
    name,
    type,
    bytes,
    size = bytes?.length ?? null,
  } = device.pickedDocument;
  const uri = isAndroid()
    ? 'content://com.android.providers.downloads.documents/document/msf%3A42'
    : write('tmp', randomUUID(), bytes ?? '');
  return [{uri, name, type, size, error: null}];
}

/** A document whose `bytes` are null is one that its provider cannot deliver. */
function copyToCache({uri, fileName}) {
  const isDocument = !uri.includes('rn_image_picker_lib_temp_');
  const bytes = isDocument
    ? device.pickedDocument.bytes
    : fs.readFileSync(fileURLToPath(uri));
  if (!bytes || fileName.includes('/')) {
    return {status: 'error', sourceUri: uri, copyError: 'Could not copy'};
  }
  const folder = isAndroid() ? randomUUID() : randomUUID().toUpperCase();
  const localUri = write(`cache/${folder}`, fileName, bytes);
  return {status: 'success', sourceUri: uri, localUri};
}

exports.documentPicker = {
  errorCodes,
  isErrorWithCode,
  pick,
  keepLocalCopy: async ({files}) => files.map(copyToCache),
  // The library's own table, which it chooses by platform as it loads.
  get types() {
    const {Platform} = require('react-native');
    let types;
    jest.isolateModules(() => {
      require('react-native').Platform.OS = Platform.OS;
      ({types} = jest.requireActual(`${SOURCE}/fileTypes`));
    });
    return types;
  },
};

async function launch(options) {
  device.pickers.push(options);
  if (!device.pickedPhoto) {
    return {didCancel: true};
  }
  const {name, type, bytes} = device.pickedPhoto;
  if (!bytes) {
    return {errorCode: 'others', errorMessage: 'Unsupported file type'};
  }
  const copyName = `rn_image_picker_lib_temp_${randomUUID()}`;
  // Android reports the original's name and type even for a converted photo,
  // and iOS calls whatever is not a PNG "image/jpg".
  const asset = isAndroid()
    ? {uri: write('cache', copyName, bytes), fileName: name, type}
    : {
        uri: write('tmp', copyName, bytes),
        fileName: copyName,
        type: type === 'image/png' ? type : 'image/jpg',
      };
  return {assets: [{...asset, fileSize: bytes.length}]};
}

exports.imagePicker = {
  launchImageLibrary: launch,
  launchCamera: async (options) =>
    device.hasCamera ? launch(options) : {errorCode: 'camera_unavailable'},
};
