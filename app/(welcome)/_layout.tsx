import { Redirect } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { ScreenStack } from "@/components/shell/screen-stack";
import { restoreSharedLink, wantedLink } from "@/components/shell/wanted-link";
import { useSession } from "@/lib/session";

export default function WelcomeLayout(): ReactElement {
  const signedIn = useSession((session) => session.account !== undefined);
  useEffect(() => {
    if (!signedIn) void restoreSharedLink();
  }, [signedIn]);
  // The link's own guard turns away a role that it is not for.
  return signedIn ? <Redirect href={wantedLink() ?? "/"} /> : <ScreenStack />;
}
