import { useState } from "react";
import { copyText } from "@/lib/device/clipboard";

/** `copied` turns true only once the device has taken the text. */
export function useCopy(): { copy: (text: string) => void; copied: boolean } {
  const [copied, setCopied] = useState(false);
  return { copy: (text) => void copyText(text).then(setCopied), copied };
}
