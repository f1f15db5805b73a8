const {device, networkListeners} = require('./state');

const currentState = () => ({
  type: {true: 'wifi', false: 'none', null: 'unknown'}[device.online],
  isConnected: device.online,
  // What the library says on iOS once its own probe is off, network or not.
  isInternetReachable: false,
});

exports.netInfo = {
  __esModule: true,
  default: {
    configure(configuration) {
      device.netInfoConfiguration = configuration;
    },
    async refresh() {
      device.setOnline(device.online);
      return currentState();
    },
    addEventListener(listener) {
      const report = () => listener(currentState());
      networkListeners.add(report);
      report();
      return () => networkListeners.delete(report);
    },
  },
};
