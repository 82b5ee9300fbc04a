import type { Sweep } from "@/server/jobs/sweeper";
import { driveAutomaticRail } from "@/server/services/payouts/automatic";
import { remindOfDebts } from "@/server/services/payouts/overdue";

export const payoutSweeps: Sweep[] = [driveAutomaticRail, remindOfDebts];
