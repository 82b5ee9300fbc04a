import {
  fixTimeLimitMs,
  followIntervalMs,
  type Located,
  type PositionSource,
  roughMaxAgeMs,
} from "@/lib/device/position";

// The browser's own API, since expo-location's web half needs the Permissions API and hides why a reading failed.

/** A browser does not say that only approximate location was granted. A reading this wide is the sign. */
const approximateFromM = 1000;

function read(options: PositionOptions): Promise<Located> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          fix: { point: { lat: coords.latitude, lng: coords.longitude }, accuracyM: coords.accuracy, mocked: false },
        }),
      (error) => {
        if (error.code === error.PERMISSION_DENIED) resolve({ problem: "denied" });
        else resolve({ problem: error.code === error.TIMEOUT ? "timeout" : "off" });
      },
      options,
    );
  });
}

async function precise(): Promise<Located> {
  const reading = await read({ enableHighAccuracy: true, maximumAge: 0, timeout: fixTimeLimitMs });
  return (reading.fix?.accuracyM ?? 0) >= approximateFromM ? { problem: "approximate" } : reading;
}

export const positionSource: PositionSource = {
  obstacle: () => Promise.resolve("geolocation" in navigator ? undefined : "off"),

  precise,

  rough: () => read({ maximumAge: roughMaxAgeMs, timeout: fixTimeLimitMs }),

  // Polled, because an open watch makes Chromium hold back a fresh reading until the device moves.
  async follow(report: (located: Located) => void, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const reading = await precise();
      if (!signal.aborted) report(reading);
      // Asking again after a refusal would raise the browser's prompt every few seconds.
      if (reading.problem === "denied") return;
      await new Promise((resume) => setTimeout(resume, followIntervalMs));
    }
  },
};
