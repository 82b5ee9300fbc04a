import type { StatusTone } from "@/components/ui/status-tone";
import type { AttemptStatus } from "@/shared/rules/outcomes";

export const attemptTones: Record<AttemptStatus, StatusTone> = {
  live: "underway",
  paid: "good",
  rejected: "bad",
  voided: "neutral",
  unmatched: "bad",
  reversed: "bad",
};
