import { useWidthForText } from "./use-is-cramped";

const DESK_WIDTH = 900;

export function useIsWide(): boolean {
  return useWidthForText() >= DESK_WIDTH;
}
