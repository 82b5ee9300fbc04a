import type { Sweep } from "@/server/jobs/sweeper";
import { forgetExpired } from "@/server/services/accounts/forget-expired";
import { finishDeletions } from "@/server/services/deletion/finish";
import { eraseSettledPayees } from "@/server/services/deletion/payee";

export const accountSweeps: Sweep[] = [forgetExpired, eraseSettledPayees, finishDeletions];
