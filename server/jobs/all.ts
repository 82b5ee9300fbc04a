import { accountSweeps } from "@/server/jobs/accounts";
import { alertSweeps } from "@/server/jobs/alerts";
import { attendanceSweeps } from "@/server/jobs/attendance";
import { credentialSweeps } from "@/server/jobs/credentials";
import { payoutSweeps } from "@/server/jobs/payouts";
import { shiftSweeps } from "@/server/jobs/shifts";
import type { Sweep } from "@/server/jobs/sweeper";

export const sweeps: Sweep[] = [
  ...alertSweeps,
  ...accountSweeps,
  ...credentialSweeps,
  ...attendanceSweeps,
  ...shiftSweeps,
  ...payoutSweeps,
];
