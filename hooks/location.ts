import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { useServerMode } from "@/hooks/connection";
import { freshFix, openLocationSettings, roughFix, watchFix } from "@/lib/device/location";
import type { Fix, Located, LocationProblem } from "@/lib/device/position";
import { type Pretence, pretendFix, type PretendPoints, setPretence, usePretence } from "@/lib/device/pretend-position";
import { roundPoint } from "@/shared/rules/coordinates";
import type { Point } from "@/shared/rules/vocabulary";

export type { Fix, Located, LocationProblem, Pretence };

const roughStaleMs = 60_000;

/** The demo's choice of where to pretend to be, and the way to change it. Nothing in any other mode. */
export function usePretending(): { pretence: Pretence; setPretence: (pretence: Pretence) => void } | undefined {
  const { pretence } = usePretence();
  return useServerMode() === "demo" ? { pretence, setPretence } : undefined;
}

function usePretendFix(points: PretendPoints): Fix | undefined {
  const pretending = usePretending();
  return pretending && pretendFix(pretending.pretence, points);
}

/** Opens the device's settings. Nothing in a browser, which cannot. */
export function useLocationSettings(): ((problem: LocationProblem) => Promise<void>) | undefined {
  return openLocationSettings;
}

interface RoughPosition {
  point?: Point;
  problem?: LocationProblem;
  isPending: boolean;
  refresh: () => void;
}

/** Where the feed measures from. Rounded to about 100 m, so that a fix's jitter does not reload the list. */
export function useRoughPosition(points: PretendPoints): RoughPosition {
  const modeKnown = useServerMode() !== undefined;
  const pretended = usePretendFix(points);
  // Waiting for the mode keeps the demo from asking for a permission that it will not use.
  const enabled = modeKnown && !pretended;
  // The position is also read on each return to the app, which must not ask again for what she has just refused.
  const asking = useRef(true);
  const { data, isLoading, refetch } = useQuery({
    queryKey: ["position"],
    queryFn: () => roughFix({ mayAsk: asking.current }).finally(() => (asking.current = false)),
    enabled,
    staleTime: roughStaleMs,
  });
  const refresh = (): void => {
    asking.current = true;
    if (enabled) void refetch();
  };
  if (pretended) return { point: pretended.point, isPending: false, refresh };
  return { point: data?.fix && roundPoint(data.fix.point, 3), problem: data?.problem, isPending: isLoading, refresh };
}

/** Reads the position at the moment of a tap. */
export function useFreshFix(points: PretendPoints = {}): () => Promise<Located> {
  const pretended = usePretendFix(points);
  return () => (pretended ? Promise.resolve({ fix: pretended }) : freshFix());
}

/** Follows the position while the app is in front, and looks again on each return, as from the settings. */
export function useLiveFix(
  points: PretendPoints,
  enabled = true,
): Partial<{ fix: Fix; problem: LocationProblem }> & { retry: () => void } {
  const pretended = usePretendFix(points);
  const [located, setLocated] = useState<Located>();
  const [attempt, setAttempt] = useState(0);
  const watching = enabled && !pretended;

  useEffect(() => {
    if (!watching) return;
    let stop = watchFix(setLocated);
    const appState = AppState.addEventListener("change", (state) => {
      // iOS is "inactive" behind its own permission dialog, whose answer the watch is waiting for.
      if (state === "inactive") return;
      stop();
      if (state === "active") stop = watchFix(setLocated, { mayAsk: false });
      else setLocated(undefined);
    });
    return () => {
      appState.remove();
      stop();
      setLocated(undefined);
    };
  }, [watching, attempt]);

  const retry = (): void => setAttempt((count) => count + 1);
  return pretended ? { fix: pretended, retry } : { ...located, retry };
}
