import { useEffect, useState } from "react";
import { Platform } from "react-native";

// In a browser, Tab and Find reach only the items that are drawn.
const farthest = Platform.OS === "web" ? 800 : 300;
const step = 100;
const stepMs = 50;

/** How far beyond the screen a list draws. It grows by about an item at a time, so that the first ones wait for no others. */
export function useDrawDistance(hasItems: boolean): number {
  const [distance, setDistance] = useState(0);
  useEffect(() => {
    if (!hasItems || distance >= farthest) return undefined;
    const timer = setTimeout(() => setDistance(distance + step), stepMs);
    return () => clearTimeout(timer);
  }, [hasItems, distance]);
  return distance;
}
