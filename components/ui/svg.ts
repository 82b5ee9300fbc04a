// The browser draws these with its own elements, in the sibling file.
export { Circle, Ellipse, G, Line, Path, Polygon, Polyline, Rect, Svg } from "react-native-svg";
