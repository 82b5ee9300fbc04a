// What can be known of the phone app without a native toolchain: its configuration, its modules and its bundles.
import assert from "node:assert/strict";
import { execFile, execFileSync, spawnSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { strFromU8, unzipSync } from "fflate";
import sharp from "sharp";
import { expoEnvironment, root, run } from "./run.mjs";

const iosPermissions = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

/** docs/phone.md says what each is for. */
const androidPermissions = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_NOTIFICATION_POLICY",
  "ACCESS_WIFI_STATE",
  "BROADCAST_CLOSE_SYSTEM_DIALOGS",
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_SPECIAL_USE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "READ_EXTERNAL_STORAGE",
  "RECEIVE_BOOT_COMPLETED",
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
  "WAKE_LOCK",
  "WRITE_EXTERNAL_STORAGE",
];

const serverAddress = "https://plantonista.example";
const platforms = ["ios", "android"];
const expoCli = "node_modules/expo/bin/cli";
const autolinkingCli = "node_modules/expo/bin/autolinking";
// A developer's own .env must not change the answer.
const env = { ...expoEnvironment, EXPO_NO_DOTENV: "1", EXPO_PUBLIC_API_URL: serverAddress };

const execute = promisify(execFile);
const ask = (...command) => JSON.parse(execFileSync(process.execPath, [...command, "--json"], { cwd: root, env }));
const packageFile = (name, ...path) => join(root, "node_modules", name, ...path);

async function check(title, body) {
  await body();
  console.log(`ok  ${title}`);
}

function linkedPackages(platform) {
  const { modules } = ask(autolinkingCli, "resolve", "--platform", platform === "ios" ? "apple" : platform);
  const { dependencies } = ask(autolinkingCli, "react-native-config", "--platform", platform);
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

/** A package's own manifest, and that of each Android library that it ships ready built, as Notifee does. */
function manifestsOf(name) {
  const [own, libs] = [packageFile(name, "android/src/main/AndroidManifest.xml"), packageFile(name, "android/libs")];
  const archives = existsSync(libs)
    ? readdirSync(libs, { recursive: true }).filter((file) => file.endsWith(".aar"))
    : [];
  return [
    ...(existsSync(own) ? [readFileSync(own, "utf8")] : []),
    ...archives.map((file) => strFromU8(unzipSync(readFileSync(join(libs, file)))["AndroidManifest.xml"])),
  ];
}

function permissionsAskedBy(name) {
  const text = manifestsOf(name).join("");
  return [...text.matchAll(/<uses-permission\s[^>]*android:name="([^"]+)"/g)].map(([, permission]) => permission);
}

const config = ask(expoCli, "config", "--type", "introspect");
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const linked = Object.fromEntries(platforms.map((platform) => [platform, linkedPackages(platform)]));

await check("iOS asks only for what the app uses, and says why in both languages", () => {
  const asked = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(asked.sort(), iosPermissions);
  for (const key of asked) {
    const [portuguese, english] = ["pt-BR", "en"].map((language) => config.locales[language].ios[key]);
    assert.equal(infoPlist[key], portuguese);
    assert.ok(english && english !== portuguese, `${key} has no English text`);
  }
  assert.deepEqual([infoPlist.UIBackgroundModes.sort(), entitlements], [["fetch", "processing"], {}]);
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, ["com.expo.modules.backgroundtask.processing"]);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

await check("Android asks only for what the app uses, counting its libraries' manifests", () => {
  const asked = new Set(linked.android.flatMap(permissionsAskedBy));
  for (const { $: entry } of manifest["uses-permission"]) {
    asked[entry["tools:node"] === "remove" ? "delete" : "add"](entry["android:name"]);
  }
  assert.deepEqual([...asked].map((name) => name.replace("android.permission.", "")).sort(), androidPermissions);
  assert.equal(manifest.application[0].$["android:allowBackup"], "false");
});

await check("Android lets the service of “available now” run for hours", () => {
  const [service] = manifest.application[0].service;
  assert.ok(manifestsOf("@notifee/react-native").join("").includes(`"${service.$["android:name"]}"`));
  assert.equal(service.$["android:foregroundServiceType"], "specialUse");
  assert.equal(service.$["tools:replace"], "android:foregroundServiceType");
});

await check("plantonista:// links open the app, and Android's back button and keyboard reach it", () => {
  assert.ok(infoPlist.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes("plantonista")));
  const [application] = manifest.application;
  const [activity] = application.activity;
  assert.ok(activity["intent-filter"].some(({ data }) => data?.[0].$["android:scheme"] === "plantonista"));
  assert.equal(activity.$["android:windowSoftInputMode"], "adjustResize");
  assert.equal(application.$["android:enableOnBackInvokedCallback"], "false");
});

await check("the icons and the splash picture are square and large enough", async () => {
  const [, splash] = config.plugins.find(([name]) => name === "expo-splash-screen");
  const leastSidePx = [
    [config.icon, 1024],
    [config.android.adaptiveIcon.foregroundImage, 432],
    [splash.image, splash.imageWidth * 3],
  ];
  for (const [file, least] of leastSidePx) {
    const { width, height } = await sharp(join(root, file)).metadata();
    assert.ok(width === height && width >= least, `${file} is ${width} by ${height}, and needs ${least} each way`);
  }
  assert.ok((await sharp(join(root, config.icon)).stats()).isOpaque, "The App Store refuses a transparent icon");
  assert.ok(infoPlist.UILaunchStoryboardName && splash.dark.backgroundColor);
});

await check("autolinking finds every native module, although they are devDependencies", () => {
  const declared = Object.keys(JSON.parse(readFileSync(join(root, "package.json"), "utf8")).devDependencies);
  for (const platform of platforms) {
    const native = declared.filter((name) => existsSync(packageFile(name, platform)));
    const unlinked = native.filter((name) => name !== "jest-expo" && !linked[platform].includes(name));
    assert.ok(native.includes("expo-location"));
    assert.deepEqual(unlinked, [], `Not linked on ${platform}: ${unlinked}`);
  }
  for (const repository of config.plugins.find(([name]) => name === "expo-build-properties")[1].android
    .extraMavenRepos) {
    assert.ok(existsSync(join(root, "android/app", repository)), `${repository} is gone`);
  }
});

await check("a release without the server's address is refused", () => {
  const command = [expoCli, "export", "--platform", "android", "--output-dir", "dist/phone"];
  const options = { cwd: root, env: { ...env, EXPO_PUBLIC_API_URL: "" }, encoding: "utf8" };
  const { status, stdout, stderr } = spawnSync(process.execPath, command, options);
  assert.notEqual(status, 0);
  assert.match(stdout + stderr, /needs EXPO_PUBLIC_API_URL/);
});

function bundleOf(platform) {
  const folder = join(root, "dist/phone/_expo/static/js", platform);
  const name = readdirSync(folder).find((file) => file.endsWith(".js"));
  return join(folder, name);
}

await check("both bundles export, with the server's address and nothing of the web's or the server's", () => {
  // As JavaScript, since Hermes's command line is older than the app's compiler and cannot read its bytecode.
  run("npx expo export --platform ios --platform android --source-maps --no-bytecode --output-dir dist/phone", env);
  for (const platform of platforms) {
    const bundle = bundleOf(platform);
    assert.ok(readFileSync(bundle).includes(serverAddress), `The ${platform} bundle has another server's address`);
    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, "utf8"));
    const foreign =
      /node_modules\/(react-native-web|mapbox-gl|idb-keyval)\/|^\/?(server|drizzle)\/|^\/?(lib|components)\/.*\.web\./;
    assert.deepEqual(
      sources.filter((source) => foreign.test(source)),
      [],
    );
  }
});

const hermesFolder = { linux: process.arch === "x64" && "linux64-bin", darwin: "osx-bin", win32: "win64-bin" }[
  process.platform
];

async function compileAndBoot(platform) {
  const [bytecode, hosted] = ["hbc", "hosted.js"].map((ending) => join(root, `dist/phone/${platform}.${ending}`));
  const compiler = packageFile("hermes-compiler", "hermesc", hermesFolder, "hermesc");
  await execute(compiler, ["-w", "-O", "-emit-binary", "-out", bytecode, bundleOf(platform)]);
  console.log(`    ${platform}: ${(statSync(bytecode).size / 2 ** 20).toFixed(1)} MB`);

  const parts = [join(root, "scripts/hermes-host.js"), bundleOf(platform)];
  writeFileSync(hosted, parts.map((file) => readFileSync(file, "utf8")).join("\n"));
  const { stdout } = await execute(packageFile("hermes-engine-cli", hermesFolder, "hermes"), ["-w", "-O0", hosted]);
  assert.doesNotMatch(stdout, /^error: /m);
  for (const text of ["E-mail", "Senha", "Entrar"]) assert.match(stdout, new RegExp(`^text: ${text}$`, "m"));
}

if (hermesFolder) {
  await check("both bundles compile to bytecode, and reach the sign-in on Hermes", () =>
    Promise.all(platforms.map(compileAndBoot)),
  );
} else console.log("not run: Hermes, which is published only for x86 Linux, macOS and Windows");
