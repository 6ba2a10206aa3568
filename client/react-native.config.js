const { FIREBASE_PACKAGES, firebaseFiles } = require('./firebase');

// Once linked, Crashlytics fails the build and the launch unless its files are there.
const unlinked = firebaseFiles ? [] : FIREBASE_PACKAGES;

module.exports = {
  dependencies: Object.fromEntries(unlinked.map((name) => [name, { platforms: { ios: null, android: null } }])),
};
