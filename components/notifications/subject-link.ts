import type { Subject } from "@/shared/contracts/live";
import type { NotificationKind, RecordType, Role } from "@/shared/rules/vocabulary";

const ownScreens: Partial<Record<NotificationKind, string>> = {
  payout: "/pix-key",
  credential: "/credentials",
  application_update: "/teams",
};

/** The screen on which this role acts on a message's subject, if it has one. */
export function subjectLink(role: Role, { kind, recordType, recordId: id }: Subject): string | undefined {
  const allocation = `/allocations/${id}`;
  const links: Record<Role, Partial<Record<RecordType, string>>> = {
    professional: {
      user: ownScreens[kind] ?? "/profile",
      credential: "/credentials",
      shift: `/shifts/${id}`,
      allocation: kind === "check_reminder" ? `/check-in/${id}` : allocation,
      organisation: "/offers",
      payout: "/payouts",
      transfer: `/transfer/${id}`,
    },
    org_manager: {
      user: kind === "application_update" ? "/org/team" : "/org/profile",
      organisation: kind === "payout" ? "/org/payments" : "/org/profile",
      shift: `/org/shifts/${id}`,
      allocation,
      payout: `/org/pay/${id}`,
      transfer: `/org/transfer/${id}`,
    },
    reviewer: {
      credential: `/review/credentials/${id}`,
      allocation,
      case: `/review/case/${id}`,
      organisation: "/review/directory?show=suspended-organisations",
    },
  };
  return links[role][recordType];
}
