import { Redirect } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { Guard } from "@/components/shell/guard";
import { homeOf, pendingOnboarding } from "@/components/shell/home";
import { keepLinkForLater, linkKeptForLater } from "@/components/shell/wanted-link";
import { useMe } from "@/hooks/accounts";

function ToHome(): ReactElement {
  const me = useMe();
  const [shared] = useState(() => (pendingOnboarding(me) ? undefined : linkKeptForLater()));
  useEffect(() => {
    if (shared) keepLinkForLater(undefined);
  }, [shared]);
  return <Redirect href={shared ?? homeOf(me)} />;
}

export default function Index(): ReactElement {
  return (
    <Guard>
      <ToHome />
    </Guard>
  );
}
