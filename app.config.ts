import type { ExpoConfig } from "expo/config";
import { palette } from "./theme.config";

const identifier = "br.com.plantonista.app";

const explanations = {
  "pt-BR": {
    NSLocationWhenInUseUsageDescription:
      "Sua localização mostra plantões por perto e confirma o check-in e o check-out. Ela só é lida com o app aberto.",
    NSCameraUsageDescription: "A câmera fotografa o documento do seu registro profissional.",
    NSPhotoLibraryUsageDescription: "Escolha uma foto do documento do seu registro profissional.",
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      "Your location finds shifts nearby and confirms check-in and check-out. It is read only while the app is open.",
    NSCameraUsageDescription: "The camera photographs your credential document.",
    NSPhotoLibraryUsageDescription: "Choose a photo of your credential document.",
  },
};
const portuguese = explanations["pt-BR"];

const config: ExpoConfig = {
  name: "Plantonista",
  slug: "plantonista",
  scheme: "plantonista",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { "pt-BR": { ios: portuguese }, en: { ios: explanations.en } },
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    infoPlist: {
      CFBundleDevelopmentRegion: "pt-BR",
      CFBundleAllowMixedLocalizations: true,
      // Plain HTTP reaches a developer's own network and nothing else.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: identifier,
    // A restored backup would bring back one person's cached shifts and unsent events on another phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: palette.hero.light },
    permissions: ["android.permission.POST_NOTIFICATIONS", "android.permission.FOREGROUND_SERVICE_SPECIAL_USE"],
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACCESS_BACKGROUND_LOCATION",
    ],
  },
  web: { bundler: "metro", output: "single", lang: "pt-BR", favicon: "./assets/favicon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportedLocales: Object.keys(explanations) }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: portuguese.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: portuguese.NSCameraUsageDescription,
        photosPermission: portuguese.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: palette.page.light,
        dark: { backgroundColor: palette.page.dark },
      },
    ],
    // Notifee ships its Android library inside its npm package, where Gradle does not look.
    [
      "expo-build-properties",
      { android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] } },
    ],
    "@react-native-community/datetimepicker",
    "@rnmapbox/maps",
    "expo-background-task",
    "./scripts/android-notifications.js",
  ],
};

export default config;
