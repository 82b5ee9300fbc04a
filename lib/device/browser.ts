import { openBrowserAsync } from "expo-web-browser";

/** Opens a page over the app, which keeps its place. */
export async function openPage(url: string): Promise<void> {
  await openBrowserAsync(url, { windowFeatures: { width: 1000, height: 800, noopener: true } });
}
