import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { Guard } from "@/components/shell/guard";
import { homeOf } from "@/components/shell/home";
import { useMe } from "@/hooks/accounts";

function ToHome(): ReactElement {
  return <Redirect href={homeOf(useMe())} />;
}

export default function Index(): ReactElement {
  return (
    <Guard>
      <ToHome />
    </Guard>
  );
}
