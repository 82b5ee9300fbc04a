// The camera, the photo library and the image manipulator, which really resizes.
import { randomUUID } from "node:crypto";
import { Image, Platform } from "react-native";
import sharp from "sharp";
import { disk } from "./file-system";

export const CameraType = { back: "back" };
export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const launchCameraAsync = jest.fn();
export const launchImageLibraryAsync = jest.fn();
export const getPendingResultAsync = jest.fn(async () => null);

/** Saves a photo, and describes it as the pickers do, which read its size from its header. */
export async function photoAsset(fileName, content) {
  const uri = `file:///camera/${randomUUID()}`;
  disk.set(uri, content);
  const { autoOrient } = await sharp(content).metadata();
  return { uri, fileName, mimeType: "image/jpeg", fileSize: content.length, ...autoOrient };
}

/** Called whenever a whole picture is brought into the phone's memory. */
export const decoded = jest.fn();

Image.getSize = (uri, success, failure) => {
  if (Platform.OS === "android") decoded(uri);
  sharp(disk.get(uri))
    .metadata()
    .then(({ width, height }) => success(width, height), failure);
};

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

function manipulation(picture) {
  return {
    resize: (size) => manipulation(picture.resize(size)),
    async renderAsync() {
      decoded();
      const { data, info } = await picture.toBuffer({ resolveWithObject: true });
      async function saveAsync({ format }) {
        const uri = `file:///cache/${randomUUID()}`;
        disk.set(uri, await sharp(data).toFormat(format).toBuffer());
        return { uri };
      }
      return { data, width: info.width, height: info.height, saveAsync };
    },
  };
}

export const ImageManipulator = {
  manipulate: (source) => manipulation(sharp(source.data ?? disk.get(source)).autoOrient()),
};
