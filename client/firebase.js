/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };

const missing = Object.values(FILES).filter((file) => !existsSync(join(__dirname, file)));
if (missing.length === 1) throw new Error(`Crash reports need both Firebase files. Add ${missing[0]} to client/.`);

/** The operator's Firebase files. Without them the build has no crash reports and no Firebase code. */
exports.firebaseFiles = missing.length === 0 ? FILES : undefined;
exports.FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
