import type { UseQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { useContext, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApplicantCard } from "@/components/applications/applicant-card";
import { ShiftReach } from "@/components/cover/shift-reach";
import { ShiftOverview } from "@/components/shifts/shift-overview";
import { ListScreen } from "@/components/ui/list-screen";
import { Loaded } from "@/components/ui/loaded";
import { Section } from "@/components/ui/section";
import { Segmented } from "@/components/ui/segmented";
import { InDetailPane } from "@/components/ui/split-view";
import { useApplicants } from "@/hooks/applications";
import { useNow } from "@/hooks/now";
import type { Shift } from "@/shared/contracts/shifts";
import { scheduleOf } from "@/shared/rules/schedule";
import { isHiring } from "@/shared/rules/vacancy";

const tabs = ["waiting", "past"] as const;

/** A published shift with its people: those confirmed, then those who applied. */
export function ApplicantsPage({ shift, refetch }: { shift: Shift } & Pick<UseQueryResult, "refetch">): ReactElement {
  const { t } = useTranslation();
  const inDetailPane = useContext(InDetailPane);
  const hiring = isHiring({ ...shift, ...scheduleOf(shift) }, useNow());
  const [tab, setTab] = useState<(typeof tabs)[number]>("waiting");
  const confirmed = useApplicants(shift.id, ["confirmed"]);
  const others = useApplicants(shift.id, tab === "waiting" ? ["applied"] : ["declined", "withdrawn"]);
  const whyEmpty = tab === "past" ? tab : hiring ? "open" : "closed";

  const findProfessionals = {
    label: t("shifts.findProfessionals"),
    onPress: () => router.push({ pathname: "/org/professionals", params: { shiftId: shift.id } }),
  };
  const header = (
    <>
      <ShiftOverview shift={shift} />
      {shift.taken > 0 && (
        <Section title={t("applications.confirmedTitle")}>
          <Loaded query={confirmed} skeletons={1}>
            {() => confirmed.items.map((one) => <ApplicantCard key={one.id} applicant={one} siteUf={shift.site.uf} />)}
          </Loaded>
        </Section>
      )}
      <ShiftReach shift={shift} />
      <Section title={t("applications.title")} link={hiring ? findProfessionals : undefined}>
        <Segmented
          label={t("applications.title")}
          options={tabs.map((value) => ({ value, label: t(`applications.tab.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Section>
    </>
  );
  return (
    <ListScreen
      back={!inDetailPane}
      title={t(`common.specialty.${shift.specialty}`)}
      header={header}
      query={others}
      onRefresh={() => Promise.all([refetch(), confirmed.refetch(), others.refetch()])}
      renderItem={(applicant) => <ApplicantCard applicant={applicant} siteUf={shift.site.uf} />}
      empty={{
        icon: Users,
        title: t(`applications.empty.${whyEmpty}.title`),
        text: t(`applications.empty.${whyEmpty}.text`),
      }}
    />
  );
}
