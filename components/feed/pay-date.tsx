import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "@/components/ui/fact";
import type { Tone } from "@/components/ui/tone";

/** When the organisation promises to pay for a shift. */
export function PayDate({ date, tone }: { date: string | null; tone?: Tone }): ReactElement {
  const { t } = useTranslation();
  return (
    <Fact icon={Wallet} tone={tone} text={date ? t("feed.card.paidOn", { date }) : t("feed.card.paidOnApproval")} />
  );
}
