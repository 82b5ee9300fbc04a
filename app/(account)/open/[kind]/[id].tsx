import { Redirect, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { homeOf, pendingOnboarding } from "@/components/shell/home";
import { keepLinkForLater } from "@/components/shell/wanted-link";
import { useMe } from "@/hooks/accounts";
import type { Role } from "@/shared/rules/vocabulary";

function screenOf(role: Role, kind: string, id: string): string | undefined {
  if (role === "reviewer") return undefined;
  if (kind === "shift") return role === "professional" ? `/shifts/${id}` : `/org/shifts/${id}`;
  if (kind === "team") return role === "professional" ? `/join/${id}` : "/org/team";
  return undefined;
}

/** Where a shared link lands. It passes each role on to its own screen, after onboarding if that is still to do. */
export default function SharedLinkScreen(): ReactElement {
  const me = useMe();
  const { kind, id } = useLocalSearchParams<{ kind: string; id: string }>();
  const screen = screenOf(me.user.role, kind, encodeURIComponent(id));
  const onboarding = pendingOnboarding(me);
  const later = onboarding && me.user.role === "professional" ? screen : undefined;
  useEffect(() => {
    if (later) keepLinkForLater(later);
  }, [later]);
  return <Redirect href={onboarding ?? screen ?? homeOf(me)} />;
}
