import type { Sweep } from "@/server/jobs/sweeper";
import { eraseSettledPayees } from "@/server/services/accounts/deletion/payee";
import { forgetExpired } from "@/server/services/accounts/forget-expired";
import {
  closeForgottenCheckOuts,
  escalateUnansweredRequests,
  markNoShows,
} from "@/server/services/attendance/timed-rules";
import { expireCredentials, remindOfExpiry } from "@/server/services/credentials/expiry";
import { completeEndedShifts } from "@/server/services/shifts/complete-ended";
import { approveOverdueHours, warnOfAutomaticApproval } from "@/server/services/approvals/automatic";
import { driveAutomaticRail } from "@/server/services/payouts/automatic";
import { remindOfDebts } from "@/server/services/payouts/overdue";
import { sendUrgentAlerts } from "@/server/services/notifications/urgent-alerts";

// prettier-ignore
export const sweeps: Sweep[] = [
  sendUrgentAlerts,
  forgetExpired,
  eraseSettledPayees,
  expireCredentials,
  remindOfExpiry,
  escalateUnansweredRequests,
  markNoShows,
  closeForgottenCheckOuts,
  completeEndedShifts,
  warnOfAutomaticApproval,
  approveOverdueHours,
  driveAutomaticRail,
  remindOfDebts,
];
