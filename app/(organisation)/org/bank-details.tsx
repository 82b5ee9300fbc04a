import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BankDetailsForm } from "@/components/bank-files/bank-details-form";
import { PendingScreen } from "@/components/ui/pending-screen";
import { useBankDetails } from "@/hooks/bank-files";

export default function BankDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBankDetails();
  if (query.data) return <BankDetailsForm {...query.data} />;
  return <PendingScreen back title={t("bank.details.title")} subtitle={t("bank.details.subtitle")} query={query} />;
}
