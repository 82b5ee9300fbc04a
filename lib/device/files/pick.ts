import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Image } from "react-native";
import { forgetFile, keepFile } from "@/lib/device/files/file-store";
import type { PickedFile } from "@/lib/device/files/picked-file";
import { fileSizeRefusal, pictureSizeRefusal } from "@/shared/rules/document-file";
import type { Reading } from "@/shared/rules/refusal";

/** One for each file chosen, and none when the picker was closed. */
export type Picks = Reading<PickedFile>[];

interface Source {
  uri: string;
  name: string;
  type: string;
  bytes?: number;
}

/** Keeps the small print of a card readable, at a tenth of a camera's bytes. */
const sentSidePx = 2400;

async function keep({ uri, name, type, bytes }: Source): Promise<Reading<PickedFile>> {
  const known = bytes === undefined ? undefined : fileSizeRefusal(bytes);
  if (known) return { refusal: known };
  const id = randomUUID();
  const kept = { id, name, type, bytes: await keepFile(id, uri) };
  const refusal = fileSizeRefusal(kept.bytes);
  if (refusal) await forgetFile(id);
  return refusal ? { refusal } : { value: kept };
}

async function shrink(source: Source): Promise<Source> {
  const whole = await ImageManipulator.manipulate(source.uri).renderAsync();
  const longer = whole.width >= whole.height ? "width" : "height";
  const smaller = await ImageManipulator.manipulate(whole)
    .resize({ [longer]: Math.min(whole[longer], sentSidePx) })
    .renderAsync();
  // A JPEG would turn a PNG's transparent ground black, and hide its text.
  const format = source.type === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await smaller.saveAsync({ format, compress: 0.8 });
  return { uri, name: source.name, type: `image/${format}` };
}

/** A picture that this device cannot open is kept as it is: the server reads more formats, and names what is wrong. */
async function prepare(source: Source): Promise<Reading<PickedFile>> {
  const size = source.type.startsWith("image/") ? await sizeOf(source.uri) : undefined;
  if (!size) return keep(source);
  const refusal = pictureSizeRefusal(size);
  return refusal ? { refusal } : keep(await shrink(source).catch(() => source));
}

function sizeOf(uri: string): Promise<{ width: number; height: number } | undefined> {
  return new Promise((resolve) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ width, height }),
      () => resolve(undefined),
    ),
  );
}

/** One at a time, since each decoded photo takes tens of megabytes. */
async function prepareEach(sources: Source[]): Promise<Picks> {
  const picks: Picks = [];
  for (const source of sources) picks.push(await prepare(source));
  return picks;
}

function fromPhotos({ assets }: ImagePicker.ImagePickerResult): Promise<Picks> {
  return prepareEach(
    (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
      uri,
      name: fileName ?? "foto.jpg",
      type: mimeType ?? "image/jpeg",
      bytes: fileSize,
    })),
  );
}

export async function pickFiles({ types = ["*/*"], multiple = false } = {}): Promise<Picks> {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return prepareEach(
    (assets ?? []).map(({ uri, name, mimeType = "", size }) => ({ uri, name, type: mimeType, bytes: size })),
  );
}

export async function pickPhotos(): Promise<Picks> {
  return fromPhotos(await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true }));
}

export async function takePhoto(): Promise<Picks> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return [{ refusal: { code: "camera_denied" } }];
  return fromPhotos(await ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.back }));
}

/** Android may kill the app to make room for the camera. It holds the photo for the next start. */
export async function recoverPhoto(): Promise<Picks> {
  const pending = await ImagePicker.getPendingResultAsync();
  return pending && "assets" in pending ? fromPhotos(pending) : [];
}
