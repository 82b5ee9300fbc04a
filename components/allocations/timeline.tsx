import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { markOf } from "@/components/allocations/flags";
import { Badge } from "@/components/ui/badge";
import { classes } from "@/components/ui/classes";
import { Loaded } from "@/components/ui/loaded";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useTimeline } from "@/hooks/allocations";
import { useOnline } from "@/hooks/connection";
import { useFormat } from "@/hooks/format";
import type { Allocation } from "@/shared/contracts/allocations";
import type { TimelineLine } from "@/shared/contracts/timeline";

type Site = Allocation["shift"]["site"];

function Line({ line, site, last }: { line: TimelineLine; site: Site; last: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { distanceM, accuracyM } = line;
  const { timeZone } = site;
  const happened = format.moment(line.happenedAt, timeZone);
  const arrived = format.moment(line.arrivedAt, timeZone);
  const who = line.actorRole ? t(`common.role.${line.actorRole}`) : t("approvals.timeline.automatic");
  const position = [
    distanceM !== null && t("approvals.timeline.distance", { distanceM }),
    accuracyM !== null && t("approvals.timeline.accuracy", { accuracyM }),
  ];
  const details = [
    `${happened} · ${who}`,
    arrived !== happened && t("approvals.timeline.arrived", { moment: arrived }),
    position.filter(Boolean).join(" · "),
  ];
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center pt-1.5">
        <View className={classes("h-2.5 w-2.5 rounded-full", line.refusal ? "bg-bad" : "bg-accent")} />
        {!last && <View className="mt-1.5 w-0.5 flex-1 bg-hairline" />}
      </View>
      <View className={classes("flex-1 items-start gap-1", !last && "pb-4")}>
        <Text variant="label">{line.text}</Text>
        <Text variant="detail" tone="quiet">
          {details.filter(Boolean).join("\n")}
        </Text>
        {line.refusal ? <Text tone="bad">{line.refusal}</Text> : null}
        {line.note ? <Text className="max-w-full">“{line.note}”</Text> : null}
        {line.flags.map((flag) => (
          <Badge key={flag} tone="waiting" label={t(`approvals.flag.${markOf(flag, line, site)}.title`, flag)} />
        ))}
      </View>
    </View>
  );
}

export function Timeline({ allocation }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const timeline = useTimeline(allocation.id);
  const online = useOnline();
  const { items } = timeline;
  if (!online && !timeline.data) {
    return <Section title={t("approvals.timeline.title")} subtitle={t("approvals.timeline.offline")} />;
  }
  return (
    <Section title={t("approvals.timeline.title")}>
      <Loaded query={timeline}>
        {() => (
          <View role="list">
            {items.map((line) => (
              <Line key={line.id} line={line} site={allocation.shift.site} last={line === items.at(-1)} />
            ))}
          </View>
        )}
      </Loaded>
    </Section>
  );
}
