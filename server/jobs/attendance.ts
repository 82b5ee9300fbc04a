import type { Sweep } from "@/server/jobs/sweeper";
import {
  closeForgottenCheckOuts,
  escalateUnansweredRequests,
  markNoShows,
} from "@/server/services/attendance/timed-rules";
import { approveOverdueHours, warnOfAutomaticApproval } from "@/server/services/approvals/automatic";

export const attendanceSweeps: Sweep[] = [
  escalateUnansweredRequests,
  markNoShows,
  closeForgottenCheckOuts,
  warnOfAutomaticApproval,
  approveOverdueHours,
];
