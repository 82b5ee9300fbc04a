import type { StatusTone } from "./status-tone";

export type Stripe = StatusTone | "brand";

export const stripes: Record<Stripe, string> = {
  brand: "border-l-brand",
  good: "border-l-good",
  waiting: "border-l-waiting",
  underway: "border-l-underway",
  bad: "border-l-bad",
  neutral: "border-l-edge",
};
