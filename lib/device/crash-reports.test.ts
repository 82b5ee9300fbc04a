import Client from "@bugsnag/core/client";
import { afterEach, expect, test, vi } from "vitest";

const sent = [];
const loaded = vi.fn();

/** Bugsnag's own client and serialiser, with what its plugins add, and a list in place of the network. */
async function appWith(apiKey) {
  vi.resetModules();
  vi.stubEnv("EXPO_PUBLIC_BUGSNAG_KEY", apiKey);
  vi.doMock("@/lib/device/bugsnag", () => {
    loaded();
    const start = (options) => {
      const client = new Client(options, undefined, [], {});
      client._setDelivery(() => ({ sendEvent: ({ events }) => sent.push(JSON.stringify(events[0])) }));
      client.setUser("user-1", "ana@example.com", "Ana Souza");
      client.setContext("/check-in/secret");
      client.addMetadata("request", { authorization: "Bearer secret", lat: -23.5572 });
      client.leaveBreadcrumb("GET /shifts?lat=-23.5572");
      client.addOnError((report) => {
        report.device = { id: "secret", osName: "android" };
        report.request = { url: "https://example.com/check-in/secret" };
      }, true);
      return client;
    };
    return { default: { start } };
  });
  return import("@/lib/device/crash-reports");
}

afterEach(() => {
  sent.length = 0;
  loaded.mockClear();
  vi.unstubAllEnvs();
});

test("with no key, Bugsnag is never loaded", async () => {
  await (await appWith("")).reportCrash(new Error("boom"));
  expect(loaded).not.toHaveBeenCalled();
});

const token = "eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiJzZWNyZXQifQ.secret";

test.each([
  [
    new TypeError("Cannot read properties of undefined (reading 'site')"),
    "Cannot read properties of undefined (reading 'site')",
  ],
  [
    new TypeError(`'Ana Souza' ana@example.com 529.982.247-25 at -23.5572,-46.6692 ${token}`),
    "[removed] [removed] [removed] at [removed] [removed]",
  ],
  [new Error("Could not pay Ana Souza\n    at Souza (home)"), "[removed]"],
])("a report of %s holds the stack and nothing personal", async (error, message) => {
  await (await appWith("0".repeat(32))).reportCrash(error);
  await vi.waitFor(() => expect(sent).toHaveLength(1));
  const { exceptions, device, unhandled } = JSON.parse(sent[0]);
  expect(exceptions[0].message).toBe(message);
  expect(exceptions[0].stacktrace[0].file).toContain("crash-reports.test.ts");
  expect({ device, unhandled }).toEqual({ device: { osName: "android" }, unhandled: true });
  expect(sent[0]).not.toMatch(/Souza|example\.com|secret|user-1|23\.5572|529\.982/);
});
