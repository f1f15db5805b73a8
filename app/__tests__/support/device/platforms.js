const {Platform} = require('react-native');

/** Declares tests that run as one platform. */
function describeOn(platform, declareTests) {
  describe(`on ${platform}`, () => {
    let replaced;
    beforeEach(() => {
      replaced = jest.replaceProperty(Platform, 'OS', platform);
    });
    afterEach(() => replaced.restore());
    declareTests(platform);
  });
}

function describeOnPhones(declareTests) {
  describeOn('android', declareTests);
  describeOn('ios', declareTests);
}

module.exports = {describeOn, describeOnPhones};
