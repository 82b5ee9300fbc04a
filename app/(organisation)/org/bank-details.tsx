import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BankDetailsForm } from "@/components/bank-files/bank-details-form";
import { LoadFailure } from "@/components/ui/load-failure";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useBankDetails } from "@/hooks/bank-files";

export default function BankDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBankDetails();
  if (query.data) return <BankDetailsForm details={query.data.details} />;
  return (
    <Screen back title={t("bank.details.title")} subtitle={t("bank.details.subtitle")}>
      {query.error ? <LoadFailure query={query} /> : <Skeleton />}
    </Screen>
  );
}
