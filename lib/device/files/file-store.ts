import { Directory, File, Paths } from "expo-file-system";

// Not the cache folder, which the system empties when it is short of room.
const folder = (): Directory => new Directory(Paths.document, "unsent");

/** Copies the file at `uri`, and answers its size in bytes. */
export async function keepFile(id: string, uri: string): Promise<number> {
  folder().create({ idempotent: true });
  const kept = new File(folder(), id);
  new File(uri).copy(kept);
  return kept.size;
}

/** Keeps text as a file, and answers its size in bytes. */
export async function keepText(id: string, text: string): Promise<number> {
  folder().create({ idempotent: true });
  const kept = new File(folder(), id);
  kept.create();
  kept.write(text);
  return kept.size;
}

/** An address that an image or a transfer can read, unless the file is gone. */
export async function keptFileUri(id: string): Promise<string | undefined> {
  const kept = new File(folder(), id);
  return kept.exists ? kept.uri : undefined;
}

export async function forgetFile(id: string): Promise<void> {
  const kept = new File(folder(), id);
  if (kept.exists) kept.delete();
}

export async function forgetEveryFile(): Promise<void> {
  if (folder().exists) folder().delete();
}
