import { useEffect, useState } from "react";
import { serverNow, useServerClock } from "@/lib/server-clock";

/** The server's time, renewed every `intervalMs` and whenever the server corrects it. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), intervalMs);
    const unsubscribe = useServerClock.subscribe((clock, before) => {
      if (clock.offsetMs !== before.offsetMs) setNow(serverNow());
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}
