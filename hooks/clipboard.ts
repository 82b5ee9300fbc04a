import { useState } from "react";
import { copyText } from "@/lib/device/clipboard";

export { pastedText } from "@/lib/device/clipboard";

/** `copied` turns true, and `onCopied` runs, only once the device has taken the text. */
export function useCopy(onCopied?: () => void): { copy: (text: string) => void; copied: boolean } {
  const [copied, setCopied] = useState(false);
  async function copy(text: string): Promise<void> {
    const taken = await copyText(text);
    setCopied(taken);
    if (taken) onCopied?.();
  }
  return { copy: (text) => void copy(text), copied };
}
