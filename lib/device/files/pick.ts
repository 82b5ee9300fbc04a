import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Image, Platform } from "react-native";
import { forgetFile, keepFile } from "@/lib/device/files/file-store";
import type { PickedFile } from "@/lib/device/files/picked-file";
import { fileSizeRefusal, mostDocumentBytes, pictureSizeRefusal } from "@/shared/rules/document-file";
import type { Reading } from "@/shared/rules/refusal";

/** One for each file chosen, and none when the picker was closed. */
export type Picks = (Reading<PickedFile> & { name?: string })[];

interface Size {
  width: number;
  height: number;
}

interface Source {
  uri: string;
  name: string;
  type: string;
  bytes?: number;
  size?: Size;
}

/** Keeps the small print of a card readable, at a tenth of a camera's bytes. */
const sentSidePx = 2400;

/** Shrinking decodes the whole picture, at 4 bytes a pixel. A cheap phone cannot be counted on for more than 100 MB. */
const mostShrunkPixels = 25e6;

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

/** A picture that is not shrunk is kept as it is: the server reads more formats, and names what is wrong. */
async function prepare(source: Source): Promise<Reading<PickedFile>> {
  // Shrinking a TIFF would keep only its first page.
  if (!source.type.startsWith("image/") || source.type === "image/tiff") return keep(source);
  const size = source.size ?? (await sizeOf(source.uri));
  const refusal = size && pictureSizeRefusal(size);
  if (refusal) return { refusal };
  const isSafe = size !== undefined && size.width * size.height <= mostShrunkPixels;
  const serverWouldRefuse = (source.bytes ?? 0) > mostDocumentBytes || source.type.startsWith("image/hei");
  return keep(isSafe || serverWouldRefuse ? await shrink(source).catch(() => source) : source);
}

async function sizeOf(uri: string): Promise<Size | undefined> {
  // Android measures a picture by decoding it (ImageLoaderModule.getSize), which measuring is meant to avoid.
  if (Platform.OS === "android") return undefined;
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
  for (const source of sources) picks.push({ ...(await prepare(source)), name: source.name });
  return picks;
}

function fromPhotos({ assets }: ImagePicker.ImagePickerResult): Promise<Picks> {
  return prepareEach(
    (assets ?? []).map(({ uri, fileName, mimeType, fileSize, width, height }) => ({
      uri,
      name: fileName ?? "foto.jpg",
      type: mimeType ?? "image/jpeg",
      bytes: fileSize,
      size: width > 0 ? { width, height } : undefined,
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
