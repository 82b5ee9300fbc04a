import { decode, type Decoded } from "@/server/services/files/decode";

/** The functions of document-worker.mjs. Each is also given the file. */
export interface Decoders {
  tryPdf(input: { mostPages: number; sidePx: number }): { pages: number; scripted: boolean };
  measurePicture(input: object): { width: number; height: number; pages: number };
  redrawPicture(input: { format: "png" | "jpeg"; sidePx: number }): Uint8Array;
  bindPages(input: { pages: number; sidePx: number }): Uint8Array;
  drawPage(input: { isPdf: boolean; page: number; sidePx: number }): {
    jpeg: Uint8Array;
    width: number;
    height: number;
  };
}

/** The longer side of a page as its owner and reviewers see it. */
export const pageSidePx = 2400;

export function decodeDocument<Name extends keyof Decoders>(
  name: Name,
  file: Buffer,
  input: Parameters<Decoders[Name]>[0],
): Promise<Decoded<ReturnType<Decoders[Name]>>> {
  return decode({ module: new URL("./document-worker.mjs", import.meta.url), name, input: { ...input, file } });
}
