// Replaces native modules, and nothing else. Jest runs each factory only when the app asks for that module.
/* eslint-disable @typescript-eslint/no-require-imports */
import { configure } from "@testing-library/react-native";
import "./modules/notifee";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageCode: "en" }]),
  getCalendars: jest.fn(() => [{ timeZone: "America/Sao_Paulo" }]),
}));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-secure-store", () => require("./modules/secure-store"));
jest.mock("expo-location", () => require("./modules/location"));
jest.mock("expo-file-system", () => require("./modules/file-system"));
jest.mock("expo-file-system/legacy", () => require("./modules/file-system"));
jest.mock("expo-image-picker", () => require("./modules/images"));
jest.mock("expo-image-manipulator", () => require("./modules/images"));
jest.mock("expo-task-manager/build/ExpoTaskManager", () => require("./modules/background-task").taskManager);
jest.mock(
  "expo-background-task/build/ExpoBackgroundTaskModule",
  () => require("./modules/background-task").backgroundTask,
);
// jest-expo plays Expo Go, which runs no background task.
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));
// The tests draw the router themselves.
jest.mock("expo-router/entry", () => ({}));
jest.mock("@bugsnag/expo", () => {
  const client = { start: () => client, notify: jest.fn() };
  return client;
});
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@rnmapbox/maps", () => ({
  ...Object.fromEntries(
    ["MapView", "Camera", "ShapeSource", "FillLayer", "LineLayer", "MarkerView"].map((name) => [name, `Mapbox${name}`]),
  ),
  setAccessToken: jest.fn(async () => undefined),
  setTelemetryEnabled: jest.fn(),
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

// Node has these and Hermes does not, so code that leans on one, ours or a library's, must fail here too.
const missingOnHermes = [
  [Intl, "DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter"],
  [Array.prototype, "toSorted"],
  [String.prototype, "isWellFormed toWellFormed"],
  [Object, "groupBy"],
  [Map, "groupBy"],
];
for (const [owner, names] of missingOnHermes) for (const name of names.split(" ")) delete owner[name];

// Nothing is timed: the limit only has to outlast a busy machine.
configure({ asyncUtilTimeout: 60_000 });
