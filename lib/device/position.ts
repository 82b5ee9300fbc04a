import type { Point } from "@/shared/rules/vocabulary";

export interface Fix {
  point: Point;
  /** Null when the device does not say. */
  accuracyM: number | null;
  mocked: boolean;
}

export type LocationProblem = "denied" | "approximate" | "off" | "timeout";

export type Located = { fix: Fix; problem?: undefined } | { fix?: undefined; problem: LocationProblem };

/** What a phone and a browser each provide. `location.ts` adds the time limits and picks what each use needs. */
export interface PositionSource {
  /** Asks for permission if need be. `mayAsk` is false on a return to the app, which a dialog itself causes. */
  obstacle(mayAsk: boolean): Promise<LocationProblem | undefined>;
  /** A high-accuracy reading taken after the call. */
  precise(signal: AbortSignal): Promise<Located>;
  /** The quickest reading that is at most a few minutes old. */
  rough(): Promise<Located>;
  /** Reports precise readings until the signal aborts. */
  follow(report: (located: Located) => void, signal: AbortSignal): Promise<void>;
  /** Absent where the settings cannot be opened for the user, as in a browser. */
  openSettings?: (problem: LocationProblem) => Promise<void>;
}

export const fixTimeLimitMs = 20_000;
export const roughTimeLimitMs = 5000;
export const roughMaxAgeMs = 5 * 60_000;
export const followIntervalMs = 3000;
