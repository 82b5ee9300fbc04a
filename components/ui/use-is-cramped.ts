import { Platform, useWindowDimensions } from "react-native";

const BROWSER_USUAL_PX = 16;
const LEAST_ROOMY_WIDTH = 300;

let browserScale: number | undefined;

/** The window's width as the reader's text size leaves it: at 200%, a phone of 390 has the room of 195. */
export function useWidthForText(): number {
  const { width, fontScale } = useWindowDimensions();
  if (Platform.OS !== "web") return width / fontScale;
  browserScale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_USUAL_PX;
  return width / browserScale;
}

/** True when text is so large that what usually stands side by side must stack. */
export function useIsCramped(): boolean {
  return useWidthForText() < LEAST_ROOMY_WIDTH;
}
