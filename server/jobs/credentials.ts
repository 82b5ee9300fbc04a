import type { Sweep } from "@/server/jobs/sweeper";
import { expireCredentials, remindOfExpiry } from "@/server/services/credentials/expiry";

export const credentialSweeps: Sweep[] = [expireCredentials, remindOfExpiry];
