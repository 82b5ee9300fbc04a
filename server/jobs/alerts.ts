import type { Sweep } from "@/server/jobs/sweeper";
import { sendUrgentAlerts } from "@/server/services/alerts/urgent-alerts";
import { mailNotices } from "@/server/services/notifications/mail";
import { forgetOldNotices } from "@/server/services/notifications/retention";

export const alertSweeps: Sweep[] = [sendUrgentAlerts, mailNotices, forgetOldNotices];
