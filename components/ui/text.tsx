import type { ReactElement } from "react";
import type { TextProps as NativeTextProps, TextStyle } from "react-native";
import { BareText } from "./bare-text";
import { classes } from "./classes";
import { useTone, type Tone } from "./tone";

const variants = {
  clock: "text-clock font-extrabold",
  amount: "text-amount font-extrabold",
  title: "text-title font-extrabold",
  figure: "text-figure font-extrabold",
  banner: "text-banner font-extrabold",
  heading: "text-heading font-extrabold",
  lead: "text-lead font-bold",
  body: "text-body",
  label: "text-body font-semibold",
  strong: "text-body font-bold",
  detail: "text-detail",
  badge: "text-detail font-bold",
  caps: "text-detail font-extrabold uppercase tracking-caps",
};

export type TextVariant = keyof typeof variants;

const headingLevels: Partial<Record<TextVariant, number>> = { title: 1, heading: 2 };
const figures: TextVariant[] = ["clock", "amount", "figure"];
const fixedWidthDigits: TextStyle = { fontVariant: ["tabular-nums"] };

type Props = Omit<NativeTextProps, "style"> & { variant?: TextVariant; tone?: Tone; center?: boolean };

export function Text({ variant = "body", tone = "ink", center, className, ...rest }: Props): ReactElement {
  const { text } = useTone(tone);
  const level = headingLevels[variant];
  const isFigure = figures.includes(variant);
  return (
    <BareText
      {...(level && { role: "heading", "aria-level": level })}
      // The largest steps are legible already; at the full system scale one word would outgrow the screen.
      maxFontSizeMultiplier={isFigure || variant === "title" ? 1.3 : undefined}
      style={isFigure ? fixedWidthDigits : undefined}
      className={classes(variants[variant], text, center && "text-center", className)}
      {...rest}
    />
  );
}
