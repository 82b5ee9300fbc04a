import { apiBasePath } from "@/shared/contracts/route";

/** The server's origin. A phone build needs `EXPO_PUBLIC_API_URL`; the web app defaults to where it was served from. */
export const serverOrigin: string = (process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin || "").replace(
  /\/$/,
  "",
);

/** The full address of a contract's path, with its `:params` filled in. */
export function apiUrl(path: string, params: Record<string, string> = {}): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));
  return `${serverOrigin}${apiBasePath}${filled}`;
}
