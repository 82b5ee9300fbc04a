import type { Glyph } from "@/components/ui/icon";
import type { Point } from "@/shared/rules/vocabulary";

export interface Pin {
  id: string;
  point: Point;
  /** What a screen reader says. */
  label: string;
  /** A few characters shown on the pin, such as the pay. */
  tag?: string;
  /** Of pins that are joined, the one with the highest value shows its tag. */
  value?: number;
  /** The neighbourhood, written under the pin where there are no streets to tell by. */
  place?: string;
  /** Says by shape what the tone says by colour. */
  icon?: Glyph;
  /** `self` is the viewer's own dot, which cannot be pressed. */
  tone?: "brand" | "urgent" | "underway" | "self";
}

export interface Ring {
  radiusM: number;
  /** The map's centre unless given. */
  center?: Point;
}

export interface MapContent {
  center: Point;
  pins: readonly Pin[];
  ring?: Ring;
  /** The distance to show around the centre. Without it, the map fits its pins and ring. */
  reachM?: number;
  /** Passed back from `onPinPress`, so that further taps step through pins that share a spot. */
  selectedId?: string;
  onPinPress?: (id: string, idsHere: string[]) => void;
  /** Makes a tap on the map choose a point. */
  onPick?: (point: Point) => void;
}

export interface Size {
  width: number;
  height: number;
}

export interface SizedMapProps extends MapContent {
  size: Size;
}

export interface StreetMapProps extends SizedMapProps {
  token: string;
  onFailure: () => void;
}
