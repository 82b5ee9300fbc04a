import { findFocusedRoute } from "@react-navigation/native";
import { Redirect, useNavigation, useUnstableGlobalHref } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { homeOf, pendingOnboarding } from "@/components/shell/home";
import { rememberLink } from "@/components/shell/wanted-link";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useColors } from "@/components/ui/theme";
import { View } from "@/components/ui/view";
import { MeContext, useMeQuery, useSignOut } from "@/hooks/accounts";
import { useSession } from "@/lib/session";
import type { Role } from "@/shared/rules/vocabulary";

function ToSignIn(): ReactElement {
  const state = useNavigation().getState();
  const shownHref = useUnstableGlobalHref();
  // The router's address reaches only as far as the screens that have mounted. A link's whole path is on its last route.
  const [href] = useState((state && findFocusedRoute(state)?.path) ?? shownHref);
  useEffect(() => {
    // After a deliberate sign-out the next person starts at their own home.
    if (useSession.getState().endedBy !== "signed_out") rememberLink(href);
  }, [href]);
  return <Redirect href="/sign-in" />;
}

function AwaitingUser({ error, retry }: { error: Error | null; retry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { accent } = useColors();
  const { signOut, isPending } = useSignOut();
  return (
    <View className="w-full max-w-sheet flex-1 justify-center gap-3 self-center p-4">
      {error ? (
        <>
          <EmptyState
            icon={CloudOff}
            title={t("welcome.accountNotLoaded")}
            text={error.message}
            action={{ label: t("welcome.connection.retry"), onPress: retry }}
          />
          <Button variant="link" label={t("welcome.signOut")} busy={isPending} onPress={signOut} />
        </>
      ) : (
        <ActivityIndicator size="large" color={accent} aria-label={t("welcome.loading")} />
      )}
    </View>
  );
}

interface Props {
  /** Whose screens these are. Without it, any signed-in user's. */
  only?: Role;
  /** Sends a user with no profile or organisation to their onboarding. */
  onboarded?: boolean;
  children: ReactNode;
}

/** Shows its screens only to those they are for, and gives them `useMe()`. The server checks every call regardless. */
export function Guard({ only, onboarded, children }: Props): ReactElement {
  const signedIn = useSession((session) => session.account !== undefined);
  const { data: me, error, refetch } = useMeQuery();
  useEffect(() => {
    if (signedIn) rememberLink(undefined);
  }, [signedIn]);

  if (!signedIn) return <ToSignIn />;
  if (!me) return <AwaitingUser error={error} retry={() => void refetch()} />;
  if ((only && me.user.role !== only) || (onboarded && pendingOnboarding(me))) return <Redirect href={homeOf(me)} />;
  return <MeContext value={me}>{children}</MeContext>;
}
