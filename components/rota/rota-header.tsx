import { router } from "expo-router";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Download from "lucide-react-native/icons/download";
import ListFilter from "lucide-react-native/icons/list-filter";
import SquareCheck from "lucide-react-native/icons/square-check";
import Upload from "lucide-react-native/icons/upload";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CopySheet } from "@/components/rota/copy-sheet";
import { ExportSheet } from "@/components/rota/export-sheet";
import { FilterSheet } from "@/components/rota/filter-sheet";
import { PeriodStepper, SpanSwitch } from "@/components/rota/period-bar";
import { sumOver, takenIn } from "@/components/rota/shown-shift";
import { useRotaView } from "@/components/rota/use-rota-view";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chips";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useIsWide } from "@/components/ui/use-is-wide";
import { View } from "@/components/ui/view";
import type { Rota } from "@/shared/contracts/rota";

export const openImport = (): void => router.push("/org/rota-import");

type Props = Rota & { selecting: boolean; onSelect: () => void; /** What to do next. */ children: ReactNode };

export function RotaHeader({ sites, shifts, selecting, onSelect, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [{ siteId, specialty }] = useRotaView();
  const [sheet, setSheet] = useState<"filter" | "copy" | "export">();
  const close = (): void => setSheet(undefined);
  const filters = [sites.find(({ id }) => id === siteId)?.name, specialty && t(`common.specialty.${specialty}`)];
  const summary = [
    t("rota.shifts", { count: shifts.length }),
    t("rota.covered", { taken: sumOver(shifts, takenIn), slots: sumOver(shifts, ({ slots }) => slots) }),
    shifts.some((shift) => shift.people.length > takenIn(shift)) && t("rota.key"),
    isWide && shifts.some(({ status }) => status === "draft") && t("rota.draftKey"),
  ];
  const actions = (
    <>
      {isWide && <PeriodStepper />}
      <SpanSwitch />
    </>
  );
  return (
    <View className={isWide ? "-mb-2 gap-1.5" : "gap-3"}>
      {/* A phone's bar has no room for this tab, so there it is reached from the Dashboard. */}
      <ScreenHeader
        title={t("rota.title")}
        actions={actions}
        back={!isWide && (() => router.navigate("/org/dashboard"))}
      />
      {!isWide && <PeriodStepper />}
      <View className={isWide ? "flex-row flex-wrap justify-between gap-2" : "gap-3"}>
        <ChipRow scroll label={t("rota.tools")}>
          <Chip role="button" icon={Upload} label={t("rota.import.open")} chosen={false} onPress={openImport} />
          <Chip
            role="button"
            icon={ListFilter}
            label={filters.filter(Boolean).join(" · ") || t("rota.filter.open")}
            chosen={Boolean(siteId ?? specialty)}
            onPress={() => setSheet("filter")}
          />
          {shifts.length > 0 && (
            <>
              <Chip icon={SquareCheck} label={t("rota.select.start")} chosen={selecting} onPress={onSelect} />
              <Chip
                role="button"
                icon={CopyPlus}
                label={t("rota.copy.open")}
                chosen={false}
                onPress={() => setSheet("copy")}
              />
              <Chip
                role="button"
                icon={Download}
                label={t("rota.export.open")}
                chosen={false}
                onPress={() => setSheet("export")}
              />
            </>
          )}
        </ChipRow>
        {children}
      </View>
      {shifts.length > 0 && (
        <Text variant="detail" tone="quiet">
          {summary.filter(Boolean).join(" · ")}
        </Text>
      )}
      {sheet === "filter" && <FilterSheet sites={sites} shown={shifts.length} onClose={close} />}
      {sheet === "copy" && <CopySheet onClose={close} />}
      {sheet === "export" && <ExportSheet onClose={close} />}
    </View>
  );
}
