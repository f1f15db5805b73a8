// The app's aliases, in the one form that dependency-cruiser reads them in.
exports.resolve = {alias: require('../app/aliases.js').sourceAliases};
