import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccountantExport } from "@/components/closing/accountant-export";
import { ClosingSteps } from "@/components/closing/closing-steps";
import { asHeading } from "@/components/earnings/period";
import { Stepper } from "@/components/earnings/stepper";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useClosing, useToday } from "@/hooks/earnings";
import { useFormat } from "@/hooks/format";
import { calendarMonth } from "@/shared/contracts/fields";
import { monthsAfter, monthToClose } from "@/shared/rules/months";

export default function ClosingScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const month = calendarMonth.safeParse(useLocalSearchParams<{ month?: string }>().month).data ?? monthToClose(today);
  const query = useClosing(month);
  return (
    <Screen back title={t("closing.title")} subtitle={t("closing.subtitle")} onRefresh={query.refetch}>
      <Stepper
        unit="month"
        label={asHeading(format.month(month))}
        isLast={month >= today.slice(0, 7)}
        onStep={(direction) => router.setParams({ month: monthsAfter(month, direction) })}
      />
      <Loaded query={query}>
        {(closing) => (
          <>
            <ClosingSteps month={month} closing={closing} />
            <AccountantExport month={month} exports={closing.exports} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
