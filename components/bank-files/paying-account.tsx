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
  return (
    <LinkRows>
      <LinkRow
        icon={Landmark}
        label={details ? [details.bankCode, details.bankName].filter(Boolean).join(" · ") : t("bank.details.title")}
        description={details ? t("bank.details.summary", details) : t("bank.details.missing")}
        onPress={() => router.push("/org/bank-details")}
      />
    </LinkRows>
  );
}
