import { useCallback, useState } from "react";
import { readDraft, writeDraft } from "@/lib/offline/drafts";

/** Like `useState`, but the JSON value survives the app being killed, until `discard` is called. Passwords are left out. */
export function useDraft<Value>(
  name: string,
  initial: Value,
): [value: Value, set: (value: Value) => void, discard: () => void] {
  const [value, setValue] = useState(() => readDraft<Value>(name) ?? initial);
  const set = useCallback(
    (next: Value) => {
      setValue(next);
      writeDraft(name, next);
    },
    [name],
  );
  const discard = useCallback(() => writeDraft(name, undefined), [name]);
  return [value, set, discard];
}
