import { useEffect, useState } from "react";

const typingPauseMs = 250;

/** The trimmed text as it stood when the typing last paused, so that a search is not sent for every letter. */
export function useAfterTypingPause(typed: string): string {
  const [settled, setSettled] = useState(typed.trim());
  useEffect(() => {
    const pause = setTimeout(() => setSettled(typed.trim()), typingPauseMs);
    return () => clearTimeout(pause);
  }, [typed]);
  return settled;
}
