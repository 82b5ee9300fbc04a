import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePeriodName, useRotaView } from "@/components/rota/use-rota-view";
import { IconButton } from "@/components/ui/icon-button";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { useIsWide } from "@/components/ui/use-is-wide";
import { View } from "@/components/ui/view";
import { periodAfter, rotaSpans } from "@/shared/rules/rota";

export function SpanSwitch(): ReactElement {
  const { t } = useTranslation();
  const [{ span }, change] = useRotaView();
  const options = rotaSpans.map((value) => ({ value, label: t(`rota.span.${value}`) }));
  return (
    <View className="min-w-36">
      <Segmented
        label={t("rota.span.label")}
        options={options}
        value={span}
        onChange={(chosen) => change({ span: chosen })}
      />
    </View>
  );
}

export function PeriodStepper(): ReactElement {
  const { t } = useTranslation();
  const [{ span, date }, change] = useRotaView();
  const step = (count: number): void => change({ span, date: periodAfter(span, date, count).from });
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon={ChevronLeft} label={t(`rota.earlier.${span}`)} onPress={() => step(-1)} />
      <Text variant="lead" center aria-live="polite" className={useIsWide() ? "min-w-40" : "flex-1"}>
        {usePeriodName(span, date)}
      </Text>
      <IconButton icon={ChevronRight} label={t(`rota.later.${span}`)} onPress={() => step(1)} />
    </View>
  );
}
