import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

// The app that receives a file may read it after the share sheet has closed, so it stays until sign-out.
const folder = (): Directory => new Directory(Paths.cache, "shared");

/** Hands a file to the user, through the share sheet. */
export async function saveFile(name: string, contentType: string, bytes: ArrayBuffer): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: contentType.split(";")[0], dialogTitle: name });
}

export async function forgetSavedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
