import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PayeePage } from "@/components/payouts/payee-page";

export default function PayeeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PayeePage id={id} frame={{ back: true }} onPaid={() => router.dismissTo("/org/payments")} />;
}
