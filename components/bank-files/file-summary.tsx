import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Fact } from "@/components/ui/fact";
import type { StatusTone } from "@/components/ui/status-tone";
import { useFormat } from "@/hooks/format";
import type { BankFile } from "@/shared/contracts/bank-files";
import { formatMoney } from "@/shared/locales/format";
import { bankTimeZone } from "@/shared/rules/bank-account";
import { siteDate } from "@/shared/rules/schedule";

const tones = {
  unsent: "waiting",
  waiting: "underway",
  paid: "good",
  closed: "waiting",
  voided: "neutral",
  cancelled: "neutral",
} satisfies Record<string, StatusTone>;

export function standingOf(file: BankFile): keyof typeof tones {
  if (file.paidCount === file.count) return "paid";
  if (file.cancelledAtBank) return "cancelled";
  return file.status === "waiting" && !file.downloadedAt && !file.answeredAt ? "unsent" : file.status;
}

export function FileSummary({ file, onPress }: { file: BankFile; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { count, paidCount, number } = file;
  const standing = standingOf(file);
  const made = {
    moment: `${format.date(siteDate(file.createdAt, bankTimeZone))} ${format.time(file.createdAt, bankTimeZone)}`,
    name: file.createdByName ?? t("common.deletedPerson"),
  };
  return (
    <Card stripe={tones[standing]} onPress={onPress}>
      <CardHeading
        title={formatMoney(file.totalCents)}
        subtitle={t("bank.file.name", { number })}
        aside={<Badge label={t(`bank.file.status.${standing}`)} tone={tones[standing]} />}
      />
      <Fact icon={ListChecks} text={t("bank.file.progress", { count, paidCount })} />
      <Fact icon={CalendarClock} text={t("bank.file.made", made)} />
    </Card>
  );
}
