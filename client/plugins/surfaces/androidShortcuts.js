const { ASSISTANT_PHRASES } = require('./tables');

/** Android has no built-in intent for muting, so each command is a feature that the assistant can open by name. */
const CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';

const strings = ({ action, title, androidNames }) => `  <string name="ride_${action}">${title}</string>
  <string-array name="ride_${action}_names">
${androidNames.map((name) => `    <item>${name}</item>`).join('\n')}
  </string-array>`;

const shortcut = (appId, action) => `  <shortcut
    android:shortcutId="${action}"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/ride_${action}">
    <intent
      android:action="${action}"
      android:targetPackage="${appId}"
      android:targetClass="expo.modules.ridesurfaces.AssistantActivity" />
    <capability-binding android:key="${CAPABILITY}">
      <parameter-binding android:key="feature" android:value="@array/ride_${action}_names" />
    </capability-binding>
  </shortcut>`;

/** The files to add under res/. The capability's own intent only opens the app, for a name that matches nothing. */
module.exports = (appId) => ({
  'values/ride_shortcuts.xml': `<resources>\n${ASSISTANT_PHRASES.map(strings).join('\n')}\n</resources>\n`,
  'xml/ride_shortcuts.xml': `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="${CAPABILITY}">
    <shortcut-fulfillment>
      <parameter android:name="feature" />
    </shortcut-fulfillment>
    <intent
      android:action="android.intent.action.MAIN"
      android:targetPackage="${appId}"
      android:targetClass="${appId}.MainActivity" />
  </capability>
${ASSISTANT_PHRASES.map(({ action }) => shortcut(appId, action)).join('\n')}
</shortcuts>
`,
});
