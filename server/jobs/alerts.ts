import type { Sweep } from "@/server/jobs/sweeper";
import { sendUrgentAlerts } from "@/server/services/alerts/urgent-alerts";

export const alertSweeps: Sweep[] = [sendUrgentAlerts];
