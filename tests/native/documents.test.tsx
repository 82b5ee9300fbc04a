import { act, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { handWrittenPdf, phonePhoto, plainPicture } from "@/tests/support/documents";
import { see, systemEvent, tap, type } from "./support/gestures";
import { disk } from "./support/modules/file-system";
import {
  decoded,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  photoAsset,
} from "./support/modules/images";
import { withPhone } from "./support/phone";

// The sample documents import it, and its build for React Native does not load here.
jest.mock("pdfkit", () => ({}));

const phone = withPhone();

function download(name, mimeType, content) {
  const uri = `file:///downloads/${name}`;
  disk.set(uri, content);
  return { uri, name, mimeType, size: content.length };
}

async function openForm() {
  const person = await phone.cast.professional();
  await phone.launchAs(person, "/credentials/new");
  await type("Council number", "CRM 654321 Paraná");
  return person;
}

test("Send for review waits for the card's back, beside a front that outlived the app", async () => {
  const front = { assets: [await photoAsset("frente.jpg", await phonePhoto())] };
  // Only Android kills the app behind the camera.
  (Platform.OS === "android" ? getPendingResultAsync : launchCameraAsync).mockResolvedValueOnce(front);
  const person = await openForm();
  if (Platform.OS === "ios") await tap("Take a photo");
  await see("frente.jpg");

  let deliver;
  launchImageLibraryAsync.mockReturnValueOnce(new Promise((resolve) => (deliver = resolve)));
  await tap("From the gallery");
  await tap("Send for review");
  const back = await photoAsset("verso.jpg", await phonePhoto());
  await act(async () => deliver({ assets: [back] }));
  await waitFor(() => expect(phone.path()).toBe("/credentials"));
  expect((await person.get("/credentials")).items[0]).toMatchObject({ councilUf: "PR", documents: [{}, {}] });
});

test("a huge picture is never decoded on the phone, and a refused file is named", async () => {
  await openForm();
  const huge = await plainPicture(6400, 4800).jpeg().toBuffer();
  launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap("Take a photo");
  launchCameraAsync.mockResolvedValueOnce({ assets: [await photoAsset("frente.jpg", huge)] });
  await tap("Take a photo");
  await see("frente.jpg");
  const assets = [
    download("verso.jpg", "image/jpeg", huge),
    download("vazio.pdf", "application/pdf", Buffer.alloc(0)),
    download("Certidão.pdf", "application/pdf", handWrittenPdf.subarray(0, 99)),
  ];
  getDocumentAsync.mockResolvedValueOnce({ assets });
  await tap("Choose a file");
  await see(/^vazio\.pdf: This file is empty/);
  expect(decoded).not.toHaveBeenCalled();
  await tap("Send for review");
  await see(/^Certidão\.pdf: This file is damaged/);
});

test("Back in a new site's steps keeps what was typed, and the kind has to be chosen", async () => {
  await phone.launchAs(await phone.cast.manager(), "/org/sites/new");
  await type("Site name", "Casa de Dona Alzira");
  await type("Address", "Rua Um, 5, Mesquita - RJ");
  await tap("Continue");
  await see("Say whether this is a patient's home.");
  await tap(/^A patient's home/, "radio");
  await tap("Continue");
  await see("Mesquita, RJ");
  await (Platform.OS === "android" ? systemEvent("hardwareBackPress") : tap("Back"));
  expect(await screen.findByLabelText("Site name")).toHaveDisplayValue("Casa de Dona Alzira");
  expect(screen.getByRole("radio", { name: /^A patient's home/ })).toBeChecked();
});

test("pasted cells become a rota's drafts", async () => {
  const manager = await phone.cast.manager();
  await phone.launchAs(manager, "/org/rota-import");
  await type(
    "Or paste the cells, with their headings",
    "Data\tHorário\tFunção\tValor\n02/04/2027\t19:00-07:00\tTécnica\t240",
  );
  await tap("Read the pasted cells");
  await tap("Make 1 draft");
  const drafts = async () => (await manager.get("/organisation/shifts?status=draft")).items;
  await waitFor(async () => expect(await drafts()).toMatchObject([{ siteDate: "2027-04-02", payCents: 24_000 }]));
});
