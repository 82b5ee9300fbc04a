import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TransferPage } from "@/components/payouts/transfer-page";

export default function TransferScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TransferPage id={id} frame={{ back: true }} />;
}
