import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AllocationPage } from "@/components/allocations/allocation-page";

export default function AllocationScreen(): ReactElement {
  return <AllocationPage back id={useLocalSearchParams<{ id: string }>().id} />;
}
