// react-native-svg's web half is 43 kB that ends in these elements. metro.config.js gives them to lucide's icons too.
import { createElement, type ReactElement, type SVGProps } from "react";

export function Svg({ testID, ...props }: SVGProps<SVGSVGElement> & { testID?: string }): ReactElement {
  return createElement("svg", { ...props, "data-testid": testID });
}

export const Circle = "circle";
export const Ellipse = "ellipse";
export const G = "g";
export const Line = "line";
export const Path = "path";
export const Polygon = "polygon";
export const Polyline = "polyline";
export const Rect = "rect";
