import vm from 'node:vm';
import {INTL_PARTS, MISSING_GLOBALS} from './hermes.js';

const screen = {width: 390, height: 844, scale: 3, fontScale: 1};
const CONSTANTS = {
  DeviceInfo: {Dimensions: {window: screen, screen}},
  PlatformConstants: {reactNativeVersion: {major: 0, minor: 0, patch: 0}},
  SourceCode: {scriptURL: 'file:///index.bundle'},
};

const nothing = () => {};
const answering = (known, answer) =>
  new Proxy(known, {
    get: (_, name) => (name in known ? known[name] : answer(name)),
  });

/** It has every method, and no call to it ever gets its answer. */
const silentModule = (name) =>
  answering(
    {getConstants: () => CONSTANTS[name] ?? {}},
    () => () => new Promise(nothing),
  );

/**
 * Runs a bundle and each of our modules in a realm with a phone's globals, and
 * none of Node's or a browser's. Gives the names of the registered apps.
 */
export function loadBundle(code, modules) {
  const callable = {};
  const realm = vm.createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, get) => (callable[name] = get),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: {},
    nativeModuleProxy: answering({}, (name) =>
      name === 'NativeReactNativeFeatureFlagsCxx' ? null : silentModule(name),
    ),
    setTimeout: nothing,
    clearTimeout: nothing,
    setInterval: nothing,
    clearInterval: nothing,
    requestAnimationFrame: nothing,
    TextDecoder,
    TextEncoder,
    atob,
    btoa,
  });
  const global = vm.runInContext('globalThis', realm);
  MISSING_GLOBALS.forEach((name) => Reflect.deleteProperty(global, name));
  global.Intl = Object.fromEntries(
    INTL_PARTS.map((name) => [name, Intl[name]]),
  );
  vm.runInContext(code, realm, {filename: 'bundle.js'});
  // React Native's own handler only logs what a module throws.
  global.ErrorUtils.setGlobalHandler((error) => {
    throw error;
  });
  // Metro would run a module only when it is first used.
  modules.filter(({library}) => !library).forEach(({id}) => global.__r(id));
  return callable.AppRegistry().getAppKeys();
}
