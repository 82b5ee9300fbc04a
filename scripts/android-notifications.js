// An Expo config plugin: what Notifee needs in the Android project, since it ships no plugin of its own.
const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");
const mark = require("../assets/mark.json");

/** The mark's own margin, which would leave the pin small in the status bar. */
const margin = 12;

/** Android keeps only the icon's outline, so the cross is cut out of the pin. */
const smallIcon = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="${mark.side - 2 * margin}" android:viewportHeight="${mark.side - 2 * margin}">
  <group android:translateX="${-margin}" android:translateY="${-margin}">
    <path android:fillColor="#FFFFFFFF" android:fillType="evenOdd" android:pathData="${mark.pin} ${mark.cross}" />
  </group>
</vector>
`;

function withSmallIcon(config) {
  async function write(modded) {
    const folder = join(modded.modRequest.platformProjectRoot, "app/src/main/res/drawable");
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, "notification_mark.xml"), smallIcon);
    return modded;
  }
  return withDangerousMod(config, ["android", write]);
}

/** Notifee declares its service as `shortService`, which Android ends after three minutes. */
function withLongService(config) {
  const name = "app.notifee.core.ForegroundService";
  const purpose = {
    "android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE",
    "android:value": "Receives urgent healthcare shift alerts for the hours that the user chooses to be on call",
  };
  const service = {
    $: {
      "android:name": name,
      "android:foregroundServiceType": "specialUse",
      "tools:replace": "android:foregroundServiceType",
    },
    property: [{ $: purpose }],
  };
  return withAndroidManifest(config, (modded) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modded.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [...(application.service ?? []).filter(({ $ }) => $["android:name"] !== name), service];
    return modded;
  });
}

module.exports = (config) => withLongService(withSmallIcon(config));
