const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { basename, dirname, join } = require('node:path');
const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');
const androidShortcuts = require('./surfaces/androidShortcuts');
const appIntents = require('./surfaces/appIntents');
const { kotlinWording, swiftWording } = require('./surfaces/nativeWording');
const { ASSISTANT_ALIAS } = require('./surfaces/tables');

const MODULE = 'modules/ride-surfaces';

/** An extension or a watch app cannot link the pod, so each gets a copy of the pod's files that it needs. */
const POD_FILES_BY_TARGET = {
  widget: ['Core/Displays.swift', 'RideActivityAttributes.swift'],
  watch: ['Core/Displays.swift', 'Core/WatchMessages.swift'],
  'watch-widget': [],
};

function write(path, contents) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, contents);
}

function writeSwift(config) {
  const { projectRoot } = config.modRequest;
  write(join(projectRoot, MODULE, 'ios/generated/RideWording.swift'), swiftWording);
  for (const [target, files] of Object.entries(POD_FILES_BY_TARGET)) {
    for (const file of ['generated/RideWording.swift', ...files]) {
      const contents = readFileSync(join(projectRoot, MODULE, 'ios', file));
      write(join(projectRoot, 'targets', target, 'generated', basename(file)), contents);
    }
  }
  return config;
}

function writeAndroidFiles(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  write(join(projectRoot, MODULE, 'android/src/main/java/generated/RideWording.kt'), kotlinWording);
  for (const [file, contents] of Object.entries(androidShortcuts(config.android.package))) {
    write(join(platformProjectRoot, 'app/src/main/res', file), contents);
  }
  return config;
}

function addInfoPlistKeys(config) {
  config.modResults.NSSupportsLiveActivities = true;
  config.modResults.INAlternativeAppNames = [{ INAlternativeAppName: ASSISTANT_ALIAS }];
  return config;
}

function listShortcuts(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  const name = 'android.app.shortcuts';
  activity['meta-data'] = [
    ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== name),
    { $: { 'android:name': name, 'android:resource': '@xml/ride_shortcuts' } },
  ];
  return config;
}

/** Adds the assistant's intents and shortcuts, the live activity, the watch app and the watch widget. */
module.exports = (config) =>
  withPlugins(config, [
    [withDangerousMod, ['ios', writeSwift]],
    [withInfoPlist, addInfoPlistKeys],
    [
      IOSConfig.XcodeProjectFile.withBuildSourceFile,
      { filePath: 'RideIntents.swift', contents: appIntents, overwrite: true },
    ],
    '@bacons/apple-targets',
    [withDangerousMod, ['android', writeAndroidFiles]],
    [withAndroidManifest, listShortcuts],
  ]);
