import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { subjectLink } from "@/components/notifications/subject-link";
import { showNews } from "@/components/ui/toast";
import { useLiveAlerts, useReminders } from "@/hooks/alerts";
import { useBackgroundCheck, useResumedAvailability } from "@/hooks/reach";
import type { AlertScreens } from "@/lib/alerts";
import { translator } from "@/lib/i18n/language";
import { useSession } from "@/lib/session";
import type { Role } from "@/shared/rules/vocabulary";

function screensOf(role: Role): AlertScreens {
  return {
    showInApp: ({ title }, open) => showNews(title, { label: translator.t("notifications.open"), onPress: open }),
    openSubject: (opened) => router.navigate(subjectLink(role, opened) ?? "/inbox"),
  };
}

function ForProfessionals(): null {
  useReminders();
  useResumedAvailability();
  return null;
}

function Connected({ role }: { role: Role }): ReactElement | null {
  useLiveAlerts(useMemo(() => screensOf(role), [role]));
  useBackgroundCheck();
  return role === "professional" ? <ForProfessionals /> : null;
}

/** Draws nothing. While someone is signed in, it keeps their screens current and their alerts coming. */
export function LiveAlerts(): ReactElement | null {
  const account = useSession((session) => session.account);
  return account ? <Connected key={account.id} role={account.role} /> : null;
}
