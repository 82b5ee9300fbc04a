import type { Sweep } from "@/server/jobs/sweeper";
import { completeEndedShifts } from "@/server/services/shifts/complete-ended";

export const shiftSweeps: Sweep[] = [completeEndedShifts];
