import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ShiftPage } from "@/components/shifts/shift-page";

export default function OwnShiftScreen(): ReactElement {
  return <ShiftPage id={useLocalSearchParams<{ id: string }>().id} />;
}
