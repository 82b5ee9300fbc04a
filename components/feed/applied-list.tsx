import { router } from "expo-router";
import Bed from "lucide-react-native/icons/bed";
import Calendar from "lucide-react-native/icons/calendar";
import Send from "lucide-react-native/icons/send";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MyShiftsList, type MyShiftsTabProps } from "@/components/feed/my-shifts-list";
import { ShiftHeading } from "@/components/feed/shift-heading";
import { WithdrawButton } from "@/components/feed/withdraw-button";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Fact } from "@/components/ui/fact";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { useOpenApplications } from "@/hooks/applications";
import { useFormat } from "@/hooks/format";
import type { Application } from "@/shared/contracts/applications";

export function ApplicationCard({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, shift, status, available, refusal } = application;
  const waiting = status === "applied";
  return (
    <Card
      stripe={available ? "waiting" : "neutral"}
      onPress={() => router.push(`/shifts/${shift.id}`)}
      footer={waiting && <WithdrawButton applicationId={id} shift={shift} />}
    >
      <ShiftHeading shift={shift} />
      <Fact icon={Calendar} tone="ink" text={format.schedule(shift, shift.site.timeZone)} />
      {waiting && !available ? (
        <Badge label={t("feed.card.unavailable")} />
      ) : (
        <StatusBadge status={status} label={waiting ? t("feed.mine.waiting") : undefined} />
      )}
      {waiting && refusal && <Text tone="quiet">{t(`refusals.${refusal.code}`, { ...refusal.details })}</Text>}
      {waiting && application.longRun && <Fact icon={Bed} tone="waiting" text={t("feed.fit.longRunIfConfirmed")} />}
    </Card>
  );
}

export function AppliedList(props: MyShiftsTabProps): ReactElement {
  const query = useOpenApplications();
  return (
    <MyShiftsList {...props} icon={Send} query={query} renderItem={(item) => <ApplicationCard application={item} />} />
  );
}
