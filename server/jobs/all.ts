import type { Sweep } from "@/server/jobs/sweeper";
import { forgetExpired } from "@/server/services/accounts/forget-expired";

// prettier-ignore
export const sweeps: Sweep[] = [
  forgetExpired,
];
