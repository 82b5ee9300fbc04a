import { clear, del, get, set } from "idb-keyval";

/** The files of this page load. A browser that refuses to store them can still send them. */
const addresses = new Map<string, string>();

const withoutStorage = (): undefined => undefined;

export async function keepFile(id: string, uri: string): Promise<number> {
  const response = await fetch(uri);
  // Read into memory: a browser's own handle on a chosen file dies when the file moves.
  const content = await response.arrayBuffer();
  addresses.set(id, URL.createObjectURL(new Blob([content])));
  await set(id, content).catch(withoutStorage);
  return content.byteLength;
}

export async function keptFileUri(id: string): Promise<string | undefined> {
  const stored = addresses.has(id) ? undefined : await get<ArrayBuffer>(id).catch(withoutStorage);
  if (stored) addresses.set(id, URL.createObjectURL(new Blob([stored])));
  return addresses.get(id);
}

export async function forgetFile(id: string): Promise<void> {
  URL.revokeObjectURL(addresses.get(id) ?? "");
  addresses.delete(id);
  await del(id).catch(withoutStorage);
}

export async function forgetEveryFile(): Promise<void> {
  await Promise.all([...addresses.keys()].map(forgetFile));
  await clear().catch(withoutStorage);
}

export function keepText(id: string, text: string): Promise<number> {
  const uri = URL.createObjectURL(new Blob([text]));
  return keepFile(id, uri).finally(() => URL.revokeObjectURL(uri));
}
