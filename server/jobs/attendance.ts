import type { Sweep } from "@/server/jobs/sweeper";
import {
  closeForgottenCheckOuts,
  escalateUnansweredRequests,
  markNoShows,
} from "@/server/services/attendance/timed-rules";
import { approveOverdueHours, warnOfAutomaticApproval } from "@/server/services/approvals/automatic";
import { escalateUnansweredExtras } from "@/server/services/awards/extras";

export const attendanceSweeps: Sweep[] = [
  escalateUnansweredRequests,
  escalateUnansweredExtras,
  markNoShows,
  closeForgottenCheckOuts,
  warnOfAutomaticApproval,
  approveOverdueHours,
];
