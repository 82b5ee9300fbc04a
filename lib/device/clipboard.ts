import { getStringAsync, setStringAsync } from "expo-clipboard";

/** Answers whether the text was copied: a browser may refuse. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}

/** Empty if there is none, or the user does not allow reading it. */
export function pastedText(): Promise<string> {
  return getStringAsync().catch(() => "");
}
