import { router } from "expo-router";
import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { useBankDetails } from "@/hooks/bank-files";

/** The account that new files pay from, or the way to enter one. */
export function PayingAccount(): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useBankDetails();
  if (!data) return null;
  const { details } = data;

  function describe(): string {
    if (!details) return t("bank.details.missing");
    if (details.problem) return t(`bank.details.${details.problem}`);
    const branch = details.branch && t("bank.details.branchIs", details);
    return [branch, t("bank.details.accountIs", details)].filter(Boolean).join("\n");
  }

  return (
    <LinkRows>
      <LinkRow
        icon={Landmark}
        label={details ? [details.bankCode, details.bankName].filter(Boolean).join(" · ") : t("bank.details.title")}
        description={describe()}
        onPress={() => router.push("/org/bank-details")}
      />
    </LinkRows>
  );
}
