import type { Refusal } from "@/shared/rules/refusal";

export const mostDocumentBytes = 10 * 2 ** 20;

/** Above the 108 megapixels of the sharpest common phone camera. */
const mostPixels = 110e6;
const longestSidePx = 20_000;

export function fileSizeRefusal(bytes: number, mostBytes = mostDocumentBytes): Refusal | undefined {
  if (bytes === 0) return { code: "file_empty" };
  return bytes > mostBytes ? { code: "file_too_large", details: { limitMb: mostBytes / 2 ** 20 } } : undefined;
}

/** Asked before a picture is decoded, since a small file can claim a size that fills the memory. */
export function pictureSizeRefusal({ width, height }: { width: number; height: number }): Refusal | undefined {
  const absurd = width * height > mostPixels || Math.max(width, height) > longestSidePx;
  return absurd ? { code: "picture_too_big", details: { width, height } } : undefined;
}
