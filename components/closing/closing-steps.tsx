import { router, type Href } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "@/components/ui/divider";
import { Hero } from "@/components/ui/hero";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Rows } from "@/components/ui/rows";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { Closing } from "@/shared/contracts/earnings";
import { formatMoney } from "@/shared/locales/format";

type Props = { month: string; closing: Closing };

interface Step {
  name: "unfinished" | "unanswered" | "cases" | "owed" | "failed" | "on_the_way" | "overdue" | "overpaid" | "paid";
  value: number;
  isCount?: boolean;
  list: Href;
}

/** In the order in which a month's work is settled. The rare ones are left out while empty. */
function stepsOf({ month, closing }: Props): Step[] {
  const history = (only: string): Href => `/org/history?month=${month}&only=${only}`;
  const payments = (show: string): Href => `/org/payments?month=${month}&show=${show}`;
  const steps: Step[] = [
    { name: "unfinished", value: closing.unfinished, isCount: true, list: history("unfinished") },
    { name: "unanswered", value: closing.unanswered, isCount: true, list: "/org/hours" },
    { name: "cases", value: closing.openCases, isCount: true, list: history("cases") },
    { name: "owed", value: closing.owedCents, list: payments("owed") },
    { name: "failed", value: closing.failedCents, list: payments("failed") },
    { name: "on_the_way", value: closing.onTheWayCents, list: payments("on_the_way") },
    { name: "overdue", value: closing.overdueCents, list: payments("overdue") },
    { name: "overpaid", value: closing.overpaidCents, list: history("overpaid") },
    { name: "paid", value: closing.paidCents, list: payments("paid") },
  ];
  return steps.filter(({ name, value }) => value > 0 || !["unfinished", "failed", "overdue"].includes(name));
}

const isLeft = ({ name, value }: Step): boolean => name !== "paid" && value > 0;

export function ClosingSteps(props: Props): ReactElement {
  const { t } = useTranslation();
  const { status, shifts, totalCents } = props.closing;
  const steps = stepsOf(props);
  // What is overdue is already counted as owed or on the way.
  const count = steps.filter((step) => isLeft(step) && step.name !== "overdue").length;
  return (
    <>
      <Hero pale={status !== "closed"}>
        <View accessible aria-live="polite" className="gap-1">
          <Text variant="banner">{t(`closing.status.${status}`, { count })}</Text>
          <Text tone="quiet">{t(`closing.statusText.${status}`)}</Text>
        </View>
        <Divider />
        <Rows rows={[{ label: t("earnings.shifts", { count: shifts }), value: formatMoney(totalCents) }]} />
      </Hero>
      <LinkRows>
        {steps.map((step) => {
          const { name, value, isCount, list } = step;
          const waitingTone = name === "overdue" || name === "failed" ? "bad" : "waiting";
          const settledIcon = name === "paid" ? Wallet : CircleCheck;
          return (
            <LinkRow
              key={name}
              icon={isLeft(step) ? CircleDashed : settledIcon}
              label={t(`closing.step.${name}`)}
              description={t(`closing.about.${name}`)}
              aside={
                <Text variant="strong" tone={isLeft(step) ? waitingTone : "quiet"}>
                  {isCount ? value : formatMoney(value)}
                </Text>
              }
              onPress={() => router.navigate(list)}
            />
          );
        })}
      </LinkRows>
    </>
  );
}
