import { router } from "expo-router";
import Scale from "lucide-react-native/icons/scale";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CaseCard, CaseRow } from "@/components/cases/case-card";
import { CasePage } from "@/components/cases/case-page";
import { InboxButton } from "@/components/notifications/inbox-button";
import { Chips } from "@/components/ui/chips";
import { ListScreen } from "@/components/ui/list-screen";
import { SplitView } from "@/components/ui/split-view";
import { useChosen } from "@/components/ui/use-chosen";
import { useCases } from "@/hooks/cases";

const views = ["open", "hours", "payouts", "closed"] as const;

export default function Cases(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof views)[number]>("open");
  const cases = useCases(view === "open" || view === "closed" ? { status: view } : { about: view });
  const { isWide, chosen, choose } = useChosen(cases.items);
  const list = (
    <ListScreen
      title={t("cases.title")}
      subtitle={t("cases.subtitle")}
      actions={<InboxButton />}
      header={
        <Chips
          scroll
          label={t("cases.show")}
          options={views.map((value) => ({ value, label: t(`cases.filter.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
      query={cases}
      renderItem={(matter) =>
        isWide ? (
          <CaseRow matter={matter} chosen={matter === chosen} onPress={() => choose(matter.id)} />
        ) : (
          <CaseCard matter={matter} onPress={() => router.push(`/review/case/${matter.id}`)} />
        )
      }
      empty={{ icon: Scale, title: t("cases.empty.title"), text: t("cases.empty.body") }}
    />
  );
  return (
    <SplitView
      list={list}
      detail={chosen && <CasePage key={chosen.id} id={chosen.id} />}
      placeholder={{ icon: Scale, title: t("cases.choose.title"), text: t("cases.choose.body") }}
    />
  );
}
