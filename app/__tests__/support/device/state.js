const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const initialState = () => ({
  location: {
    /** 'unasked', 'precise', 'approximate' or 'blocked'. */
    permission: 'unasked',
    /** To the system's question: 'precise', 'approximate', 'deny' or 'ignore'. */
    answer: 'precise',
    questions: 0,
    switchedOn: true,
    /** Null for a phone that never answers. */
    position: {lat: 12.9716, lng: 77.5946, accuracyM: 15, mocked: false},
    /** A code of the library's PositionError, given in place of the position. */
    errorCode: null,
  },
  /** What the user picks: `{name, type, bytes}`, or null to cancel. */
  pickedDocument: null,
  pickedPhoto: null,
  hasCamera: true,
  /** The options of each picker that was opened. */
  pickers: [],
  /** Each share sheet's options, with the `bytes` of its file. */
  shared: [],
  dismissesShareSheet: false,
  /** Null while the phone does not know. Change it with `setOnline`. */
  online: true,
});

const networkListeners = new Set();
let disk;

const device = {
  ...initialState(),
  setOnline(online) {
    device.online = online;
    networkListeners.forEach((listener) => listener());
  },
  /** A real folder, so that file names meet a real file system. */
  folder(name) {
    disk ??= fs.mkdtempSync(path.join(os.tmpdir(), 'hrms-phone-'));
    fs.mkdirSync(path.join(disk, name), {recursive: true});
    return path.join(disk, name);
  },
  /** The names of the files in the app's cache, at any depth. */
  cachedFiles: () =>
    fs
      .readdirSync(device.folder('cache'), {
        recursive: true,
        withFileTypes: true,
      })
      .filter((entry) => entry.isFile())
      .map((entry) => entry.name),
};

function resetDevice() {
  Object.assign(device, initialState());
}

function removeDisk() {
  if (disk) {
    fs.rmSync(disk, {recursive: true, force: true});
    disk = undefined;
  }
}

const isAndroid = () => require('react-native').Platform.OS === 'android';

module.exports = {device, isAndroid, networkListeners, removeDisk, resetDevice};
