import { apiBasePath } from "@/shared/contracts/route";

/** In development, `location` is Metro's address on a phone too, and the server is on the same computer. */
function defaultOrigin(): string {
  if (process.env.NODE_ENV !== "development") return globalThis.location?.origin ?? "";
  return `http://${globalThis.location.hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT || 3000}`;
}

/** The web app defaults to where it was served from. Metro refuses to make a phone's release without the setting. */
export const serverOrigin: string = (process.env.EXPO_PUBLIC_API_URL || defaultOrigin()).replace(/\/$/, "");

/** The full address of a contract's path, with its `:params` filled in. */
export function apiUrl(path: string, params: Record<string, string> = {}): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));
  return `${serverOrigin}${apiBasePath}${filled}`;
}
