import { palette } from "@/theme.config";

export type Scheme = "light" | "dark";
export type ColorRole = keyof typeof palette;
export type Colors = Record<ColorRole, string>;

function colorsOf(scheme: Scheme): Colors {
  return Object.fromEntries(Object.entries(palette).map(([role, values]) => [role, values[scheme]])) as Colors;
}

export const schemes: Record<Scheme, Colors> = { light: colorsOf("light"), dark: colorsOf("dark") };
