import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "@/components/ui/fact";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/accounts";
import { useFormat } from "@/hooks/format";
import type { Payout } from "@/shared/contracts/payouts";
import { maskPixKey } from "@/shared/rules/pix-key";

/** Where the money is, why, and who acts next by when. */
export function PayoutStanding({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMe().user;
  const { next, paidAt, failureReason, overdue, pixKey } = payout;
  const at = paidAt ?? next?.at;
  const moment = at ? format.moment(at, payout.shift.site.timeZone) : "";
  const key = pixKey && role === "professional" ? maskPixKey(payout.pixKeyType, pixKey) : pixKey;

  function nextStep(): string {
    if (!next) return key ? t("payouts.paidTo", { moment, key }) : t("payouts.paidOn", { moment });
    const step = overdue ? "late" : next.step;
    if (step === "send") return failureReason ? t("payouts.next.retry", { moment }) : t("payouts.next.send");
    const toPayer = role === "org_manager" && step !== "await_bank" && step !== "review";
    return toPayer ? t(`payouts.nextForPayer.${step}`, { moment }) : t(`payouts.next.${step}`, { moment });
  }

  return (
    <>
      {failureReason && <Fact icon={CircleAlert} tone="bad" text={t(`payouts.reason.${failureReason}`)} />}
      <Fact icon={next ? Clock : CircleCheck} tone={overdue ? "bad" : "quiet"} text={nextStep()} />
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
