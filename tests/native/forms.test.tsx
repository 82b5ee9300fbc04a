import Bugsnag from "@bugsnag/expo";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { getCalendars } from "expo-localization";
import { shareAsync } from "expo-sharing";
import { AccessibilityInfo, Platform } from "react-native";
import sharp from "sharp";
import { handWrittenPdf, phonePhoto } from "@/tests/support/documents";
import { nativeViews, see, tap, type } from "./support/gestures";
import { disk } from "./support/modules/file-system";
import { launchCameraAsync, photoAsset, requestCameraPermissionsAsync } from "./support/modules/images";
import { keychain, setItemAsync } from "./support/modules/secure-store";
import { withPhone } from "./support/phone";

// The sample documents import it, and its build for React Native does not load here. Ours is written by hand.
jest.mock("pdfkit", () => ({}));

process.env.EXPO_PUBLIC_BUGSNAG_KEY = "0".repeat(32);
const phone = withPhone();

const filesIn = (folder) => [...disk.keys()].filter((uri) => uri.startsWith(`file:///${folder}/`));

async function continueTo(heading) {
  await tap("Continue");
  await screen.findAllByRole("heading", { name: heading });
}

test("onboarding sends a photo and a PDF, through a restart and a lost reply", async () => {
  const person = await phone.cast.newcomer("professional");
  await phone.launchAs(person);
  await type("CPF", "529.982.247-25");
  await tap("Continue");
  await tap(/^Nursing technician/, "checkbox");
  await tap("Continue");
  await type("Council number", "COREN-SP 123.456-TE");
  await continueTo("Your document");

  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await tap("Take a photo");
  await see(/camera/i);
  expect(launchCameraAsync).not.toHaveBeenCalled();
  const front = await photoAsset("frente.jpg", await phonePhoto(4000, 3000));
  launchCameraAsync.mockResolvedValueOnce({ assets: [front] });
  await tap("Take a photo");
  await see("frente.jpg");
  disk.set("file:///downloads/1", handWrittenPdf);
  const pdf = { uri: "file:///downloads/1", name: "Certidão.pdf", mimeType: "application/pdf" };
  getDocumentAsync.mockResolvedValueOnce({ assets: [pdf] });
  await tap("Choose a file");
  await see("Certidão.pdf");
  await continueTo("Getting paid");
  await tap("Use my CPF");
  await continueTo("Where to look for shifts");
  await tap("I am here");
  await see(/São Paulo/);
  await continueTo("Check and send");

  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: /^Edit/ })[0]));
  await type("CPF", "111.444.777-35");
  await continueTo("Check and send");

  // The system empties the pickers' folders when it likes.
  disk.delete(front.uri);
  disk.delete("file:///downloads/1");
  await phone.relaunch();
  await see("Certidão.pdf");
  await phone.cast.controls.post("/faults", { path: "/credentials", drop: true, times: 1 });
  await tap("Send for review");
  await see(/could not reach the server/);
  await tap("Send for review");
  await waitFor(() => expect(phone.path()).toBe("/feed"));

  expect((await person.get("/me")).professional).toMatchObject({ cpf: "11144477735", pixKey: "11144477735" });
  const { items } = await person.get("/credentials");
  expect(items).toMatchObject([{ documents: [{ contentType: "image/jpeg" }, { contentType: "application/pdf" }] }]);
  const photo = await sharp(await person.get(`/credentials/${items[0].id}/document`)).metadata();
  expect(photo).toMatchObject({ width: 1800, height: 2400 });
  expect(filesIn("documents")).toEqual([]);
});

async function pick(field, moment) {
  await tap(new RegExp(`^${field}:`));
  if (Platform.OS === "android") {
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    return act(async () => dialog.onChange({ type: "set" }, moment));
  }
  fireEvent(nativeViews("DateTimePicker")[0], "change", {}, moment);
  await tap("Done");
}

test("a manager publishes a shift with the system's date and time pickers", async () => {
  const manager = await phone.cast.manager();
  await phone.launchAs(manager);
  await tap("New shift");
  await tap("Nursing", "radio");
  await pick("Date", new Date(2027, 1, 10));
  await pick("Start", new Date(2024, 0, 10, 19, 30));
  await pick("End", new Date(2024, 0, 10, 7, 0));
  await type("Pay for each professional", "1.200,00");
  await tap("Publish");
  await see(/^0 of 1/);
  expect((await manager.get("/organisation/shifts?status=open")).items).toMatchObject([
    { startsAt: "2027-02-10T22:30:00.000Z", endsAt: "2027-02-11T10:00:00.000Z", payCents: 120_000 },
  ]);
});

test("with a token the map is Mapbox's, without telemetry, and gives way to the drawing if it fails", async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "pk.test";
  const manager = await phone.cast.manager();
  await phone.launchAs(manager, `/org/sites/${manager.site.id}`);
  fireEvent(await screen.findByTestId("map-area"), "layout", { nativeEvent: { layout: { width: 358, height: 300 } } });
  await waitFor(() => expect(nativeViews("MapboxMarkerView")).toHaveLength(1));
  expect(setAccessToken).toHaveBeenCalledWith("pk.test");
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);

  fireEvent(nativeViews("MapboxMapView")[0], "press", { geometry: { coordinates: [-46.67, -23.56] } });
  await see(/-23\.56.*-46\.67/);
  fireEvent(nativeViews("MapboxMapView")[0], "mapLoadingError");
  expect(nativeViews("MapboxMapView")).toHaveLength(0);
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
});

test("a statement goes to the share sheet, and signing out removes it and the tokens", async () => {
  const { professional, manager, allocation } = await phone.cast.worked();
  await manager.post(`/allocations/${allocation.id}/approve`, {});
  await phone.launchAs(professional, "/earnings");
  await tap(/^Statement for/, /link|button/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([mimeType, disk.get(uri).toString("latin1", 0, 5)]).toEqual(["application/pdf", "%PDF-"]);

  await tap("Profile", "tab");
  await tap("Sign out");
  await waitFor(() => expect(phone.path()).toBe("/sign-in"));
  await waitFor(() => expect([disk.has(uri), keychain.size]).toEqual([false, 0]));
});

test("a screen that crashes is reported to Bugsnag, and offers the way home", async () => {
  const crash = new Error("The calendar is out of order");
  getCalendars.mockImplementation(() => {
    throw crash;
  });
  await phone.launchAs(await phone.cast.professional(), "/inbox");
  await waitFor(() => expect(Bugsnag.notify).toHaveBeenCalledWith(crash, expect.any(Function)));
  expect(phone.takeComplaints().join()).toContain(crash.message);

  getCalendars.mockImplementation(() => [{ timeZone: "America/Sao_Paulo" }]);
  await tap("Back to the start");
  await waitFor(() => expect(phone.path()).toBe("/feed"));
});

test("a keystore that keeps refusing a write costs nothing while the app is open", async () => {
  keychain.set("tokens", "someone else's");
  for (let tries = 0; tries < 3; tries++) setItemAsync.mockRejectedValueOnce(new Error("Could not encrypt"));
  await phone.launchAs(await phone.cast.professional());
  await see(/^Within 20\skm/);
  expect(keychain.size).toBe(0);
});

test("a field's error is said to VoiceOver, and left to TalkBack's live region", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibilityWithOptions").mockClear();
  await phone.launchAs(await phone.cast.newcomer("professional"));
  await type("CPF", "529.982.247-26");
  await tap("Continue");
  await see(/This CPF is not valid/);
  const said = announce.mock.calls.map(([text]) => text);
  expect(said).toEqual(Platform.OS === "ios" ? [expect.stringMatching(/^CPF\. This CPF is not valid/)] : []);
});
