import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { MyShiftsList, type MyShiftsTabProps } from "@/components/feed/my-shifts-list";
import { RateButton } from "@/components/ratings/rate-button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { StatusBadge } from "@/components/ui/status-badge";
import { statusTone } from "@/components/ui/status-tone";
import { Text } from "@/components/ui/text";
import { useAllocations } from "@/hooks/allocations";
import { useFormat } from "@/hooks/format";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatMoney } from "@/shared/locales/format";
import { ratingRefusal } from "@/shared/rules/rating";

function PastCard({ allocation }: { allocation: Allocation }): ReactElement {
  const format = useFormat();
  const { id, shift, status, amountCents } = allocation;
  return (
    <Card
      stripe={statusTone(status)}
      onPress={() => router.push(`/allocations/${id}`)}
      footer={!ratingRefusal(allocation) && <RateButton allocation={allocation} />}
    >
      <CardHeading
        title={shift.site.name}
        subtitle={format.schedule(shift, shift.site.timeZone)}
        aside={
          amountCents !== null && (
            <Text variant="lead" tone="accent">
              {formatMoney(amountCents)}
            </Text>
          )
        }
      />
      <StatusBadge status={status} />
    </Card>
  );
}

export function PastList(props: MyShiftsTabProps): ReactElement {
  const query = useAllocations({ phase: "past" }, { offline: true });
  return <MyShiftsList {...props} icon={History} query={query} renderItem={(item) => <PastCard allocation={item} />} />;
}
