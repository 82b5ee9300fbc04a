// metro.config.js puts this in the place of react-native-svg, whose web half is 43 kB that ends in these elements.
import { createElement, type ReactElement, type SVGProps } from "react";

export function Svg({ testID, ...props }: SVGProps<SVGSVGElement> & { testID?: string }): ReactElement {
  return createElement("svg", { ...props, "data-testid": testID });
}

export default Svg;

export const Circle = "circle";
export const Ellipse = "ellipse";
export const G = "g";
export const Line = "line";
export const Path = "path";
export const Polygon = "polygon";
export const Polyline = "polyline";
export const Rect = "rect";
