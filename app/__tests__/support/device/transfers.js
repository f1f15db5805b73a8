const {Blob} = require('node:buffer');
const fs = require('node:fs');
const http = require('node:http');
const {pipeline} = require('node:stream/promises');
const {fileURLToPath} = require('node:url');
const {device} = require('./state');

const WRAPPED = 'ReactNativeBlobUtil-file://';

/** A list of parts goes as a form, with each wrapped path read from the disk. */
async function formOf(parts) {
  const form = new FormData();
  for (const {name, filename, data} of parts) {
    const bytes = fs.readFileSync(data.slice(WRAPPED.length));
    form.append(name, new Blob([bytes]), filename);
  }
  const encoded = new Response(form);
  const type = encoded.headers.get('content-type');
  return {type, bytes: Buffer.from(await encoded.arrayBuffer())};
}

/** Like the library: any status resolves, and any body goes into the file. */
function fetchToFile(path, method, url, headers, parts) {
  let request;
  const task = new Promise((resolve, reject) => {
    if (device.online === false) {
      throw new Error('Unable to resolve host');
    }
    request = http.request(url, {method, headers, agent: false}, resolve);
    request.on('error', reject);
    if (!parts) return request.end();
    formOf(parts).then(
      ({type, bytes}) => request.setHeader('content-type', type).end(bytes),
      reject,
    );
  }).then(async (response) => {
    await pipeline(response, fs.createWriteStream(path));
    return {
      info: () => ({status: response.statusCode}),
      json: async () => JSON.parse(fs.readFileSync(path, 'utf8')),
    };
  });
  task.cancel = () => void request?.destroy(new Error('canceled'));
  return task;
}

exports.blobUtil = {
  __esModule: true,
  default: {
    config: ({path}) => ({fetch: (...call) => fetchToFile(path, ...call)}),
    wrap: (path) => WRAPPED + path,
    fs: {
      dirs: {
        get CacheDir() {
          return device.folder('cache');
        },
      },
      ls: async (path) => fs.readdirSync(path),
      mkdir: async (path) => fs.mkdirSync(path),
      unlink: async (path) => fs.rmSync(path, {recursive: true}),
    },
  },
};

async function open(options) {
  const bytes = options.url && fs.readFileSync(fileURLToPath(options.url));
  device.shared.push({...options, bytes});
  if (!device.dismissesShareSheet) {
    return {success: true, message: 'OK'};
  }
  if (options.failOnCancel ?? true) {
    throw new Error('User did not share');
  }
  return {success: false, dismissedAction: true, message: 'CANCELED'};
}

exports.share = {__esModule: true, default: {open}};

/** React Native's FormData takes `{uri, name, type}` and sends that file. */
exports.PhoneFormData = class extends FormData {
  append(field, value, ...rest) {
    if (!value?.uri) {
      return super.append(field, value, ...rest);
    }
    const bytes = fs.readFileSync(fileURLToPath(value.uri));
    const file = new Blob([bytes], {type: value.type});
    return super.append(field, file, encodeURIComponent(value.name));
  }
};
