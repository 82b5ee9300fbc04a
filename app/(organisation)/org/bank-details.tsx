import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BankDetailsForm } from "@/components/bank-files/bank-details-form";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useBankDetails } from "@/hooks/bank-files";

export default function BankDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen back title={t("bank.details.title")} subtitle={t("bank.details.subtitle")}>
      <Loaded query={useBankDetails()}>{({ details }) => <BankDetailsForm details={details} />}</Loaded>
    </Screen>
  );
}
