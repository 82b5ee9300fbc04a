// The phone's own picker and uploader, against the stand-in. Its disk, camera and system uploader are played by stubs.
import sharp from "sharp";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { signIn } from "@/shared/contracts/accounts";
import { submitCredential } from "@/shared/contracts/credentials";
import { handWrittenPdf, plainPicture } from "../support/documents";
import { launch, resetDevice } from "../support/phone";
import { withStandIn } from "../support/stand-in";

const world = withStandIn();
const disk = new Map<string, Buffer>();
const camera = { granted: true, heldForNextStart: null as unknown };

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)!.length;
  }
  create = () => disk.set(this.uri, Buffer.alloc(0));
  delete = () => disk.delete(this.uri);
  copy = (to) => disk.set(to.uri, disk.get(this.uri)!);
  bytes = async () => disk.get(this.uri);
  write = (content) => disk.set(this.uri, Buffer.concat([disk.get(this.uri)!, Buffer.from(content)]));
}

vi.doMock("expo-file-system", () => ({ File: Entry, Directory: Entry, Paths: { document: "files", cache: "cache" } }));
vi.doMock("expo-file-system/legacy", () => ({
  FileSystemSessionType: {},
  FileSystemUploadType: {},
  createUploadTask: (url, uri, { headers }) => ({
    async uploadAsync() {
      const answer = await fetch(url, { method: "POST", headers, body: new Uint8Array(disk.get(uri)!) });
      return { status: answer.status, headers: Object.fromEntries(answer.headers), body: await answer.text() };
    },
  }),
}));
vi.doMock("expo-document-picker", () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: "downloads/a", name: 'Certidão "nova".PDF' }] }),
}));
vi.doMock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => camera,
  getPendingResultAsync: async () => camera.heldForNextStart,
}));
vi.doMock("expo-image-manipulator", () => ({}));
vi.doMock("react-native", () => ({ Platform: { OS: "android" } }));

beforeEach(() => {
  resetDevice();
  disk.clear();
  disk.set("downloads/a", handWrittenPdf);
  Object.assign(camera, { granted: true, heldForNextStart: null });
});
afterEach(() => vi.unstubAllEnvs());

async function launchAs(person) {
  const app = await launch(world.url);
  await app.enter(await app.call(signIn, { body: person.account }));
  const { upload } = await import("@/lib/api/upload");
  const body = { councilType: "CRM", councilNumber: "CRM/SP nº 123456" };
  const send = (picks) =>
    upload(
      submitCredential,
      { body },
      picks.map(({ value }) => value),
    );
  return { ...(await import("@/lib/device/files/pick")), send };
}

test("a photo held by Android while the app was dead is sent with a PDF, once, through a lost connection", async () => {
  const person = await world.cast.professional();
  disk.set("camera/1", await plainPicture(64, 48).jpeg().toBuffer());
  camera.heldForNextStart = { assets: [{ uri: "camera/1" }] };
  const app = await launchAs(person);
  const picks = [...(await app.recoverPhoto()), ...(await app.pickFiles())];

  await world.cast.controls.post("/faults", { path: "/credentials", drop: true, times: 1 });
  await expect(app.send(picks)).rejects.toMatchObject({ name: "Unreachable" });
  const { id, version, numberAsTyped } = await app.send(picks);
  expect({ version, numberAsTyped }).toEqual({ version: 1, numberAsTyped: "CRM/SP nº 123456" });

  const [{ documents }] = (await person.get("/credentials")).items;
  expect(await sharp(await person.get(`/credentials/${id}/document`)).metadata()).toMatchObject({ width: 64 });
  expect(await person.get(`/credentials/${id}/document?documentId=${documents[1].id}`)).toEqual(handWrittenPdf);
  expect([...disk.keys()].filter((uri) => uri.startsWith("cache"))).toEqual([]);
});

test("a blocked camera, and a file that has left the phone, are each explained", async () => {
  const app = await launchAs(await world.cast.professional());
  camera.granted = false;
  expect(await app.takePhoto()).toEqual([{ refusal: { code: "camera_denied" } }]);

  const picks = await app.pickFiles();
  disk.clear();
  await expect(app.send(picks)).rejects.toMatchObject({ fields: { document: expect.stringContaining("Certidão") } });
});
