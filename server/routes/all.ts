import type { ServedRoute } from "@/server/http/serve";
import { attendanceRoutes } from "@/server/routes/attendance";
import { bankFileRoutes } from "@/server/routes/bank-files";
import { earningsRoutes } from "@/server/routes/earnings";
import { feedRoutes } from "@/server/routes/feed";
import { notificationRoutes } from "@/server/routes/notifications";
import { ratingRoutes } from "@/server/routes/ratings";
import { organisationRoutes } from "@/server/routes/organisations";
import { payoutRoutes } from "@/server/routes/payouts";
import { placeRoutes } from "@/server/routes/places";
import { accountRoutes } from "@/server/routes/accounts";
import { allocationRoutes } from "@/server/routes/allocations";
import { applicationRoutes } from "@/server/routes/applications";
import { shiftRoutes } from "@/server/routes/shifts";
import { credentialRoutes } from "@/server/routes/credentials";
import { directoryRoutes } from "@/server/routes/directory";
import { profileRoutes } from "@/server/routes/professional-profile";
import { approvalRoutes } from "@/server/routes/approvals";
import { caseRoutes } from "@/server/routes/cases";
import { professionalSearchRoutes } from "@/server/routes/professional-search";
import { signInRoutes } from "@/server/routes/sign-in";
import { transferRoutes } from "@/server/routes/transfers";
import { teamRoutes } from "@/server/routes/teams";
import { coverRoutes } from "@/server/routes/cover";
import { rotaRoutes } from "@/server/routes/rota";

// prettier-ignore
export const productRoutes: ServedRoute[] = [
  ...signInRoutes,
  ...accountRoutes,
  ...profileRoutes,
  ...credentialRoutes,
  ...directoryRoutes,
  ...allocationRoutes,
  ...approvalRoutes,
  ...caseRoutes,
  ...attendanceRoutes,
  ...organisationRoutes,
  ...placeRoutes,
  ...notificationRoutes,
  ...professionalSearchRoutes,
  ...shiftRoutes,
  ...feedRoutes,
  ...earningsRoutes,
  ...ratingRoutes,
  ...applicationRoutes,
  ...payoutRoutes,
  ...bankFileRoutes,
  ...transferRoutes,
  ...teamRoutes,
  ...coverRoutes,
  ...rotaRoutes,
];
