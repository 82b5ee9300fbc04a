import { setStringAsync } from "expo-clipboard";

/** Answers whether the text was copied: a browser may refuse. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}
