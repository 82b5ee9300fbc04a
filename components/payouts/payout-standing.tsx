import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Layers from "lucide-react-native/icons/layers";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "@/components/ui/fact";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/accounts";
import { useFormat } from "@/hooks/format";
import type { Payout } from "@/shared/contracts/payouts";
import { maskPixKey } from "@/shared/rules/pix-key";
import { siteDate } from "@/shared/rules/schedule";

/** Where the money is, why, and who acts next by when. */
export function PayoutStanding({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMe().user;
  const { next, paidOn, payDate, failureReason, overdue, pixKey, transferCents } = payout;
  const { timeZone } = payout.shift.site;
  const key = pixKey && role === "professional" ? maskPixKey(payout.pixKeyType, pixKey) : pixKey;

  function nextStep(): string {
    if (!next) return t(key ? "payouts.paidTo" : "payouts.paidOn", { paidOn, key });
    const { step, at } = next;
    const values = { moment: at && format.moment(at, timeZone), date: payDate ?? (at && siteDate(at, timeZone)) };
    const side = role === "org_manager" ? "nextForPayer" : "next";
    if (overdue) return t(`payouts.${side}.late`, values);
    switch (step) {
      case "send":
        if (failureReason) return t("payouts.next.retry", values);
        return t(payout.due ? "payouts.next.send" : "payouts.next.sendOn", values);
      case "pay":
        return t(`payouts.${side}.${payDate ? "payOn" : "pay"}`, values);
      case "correct_key":
        return t(side === "next" && !payout.automatic ? "payouts.next.correctKeyByHand" : `payouts.${side}.${step}`);
      case "record_payment":
      case "upload_return":
        return t(`payouts.${side}.${step}`, values);
      default:
        return t(`payouts.next.${step}`, values);
    }
  }

  return (
    <>
      {failureReason && <Fact icon={CircleAlert} tone="bad" text={t(`payouts.reason.${failureReason}`)} />}
      <Fact icon={next ? Clock : CircleCheck} tone={overdue ? "bad" : "quiet"} text={nextStep()} />
      {transferCents !== null && transferCents !== payout.amountCents && (
        <Fact icon={Layers} text={t("payouts.inOnePix", { transferCents })} />
      )}
      {payout.openCases.length > 0 && next?.step !== "review" && (
        <Fact icon={Scale} tone="waiting" text={t("payouts.underReview")} />
      )}
      {payout.providerRef && (
        <Text variant="detail" tone="quiet" selectable>
          {payout.rail === "pix_code" && `${t("payouts.recordedByHand")} `}
          {t("payouts.reference", { id: payout.providerRef })}
        </Text>
      )}
    </>
  );
}
