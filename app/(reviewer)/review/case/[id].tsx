import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CasePage } from "@/components/cases/case-page";

export default function CaseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CasePage id={id} back />;
}
