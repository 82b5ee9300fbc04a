import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AppliedList } from "@/components/feed/applied-list";
import { ConfirmedList } from "@/components/feed/confirmed-list";
import { myShiftsTabs } from "@/components/feed/my-shifts-list";
import { PastList } from "@/components/feed/past-list";
import { useCurrentAllocations } from "@/hooks/attendance";

const lists = { applied: AppliedList, confirmed: ConfirmedList, history: PastList };

/** Opens on Confirmed when there is a shift to go to, unless the address names a tab. */
export default function MyShiftsScreen(): ReactElement {
  const asked = useLocalSearchParams<{ tab?: string }>().tab;
  const hasConfirmed = useCurrentAllocations().items.length > 0;
  const tab = myShiftsTabs.find((name) => name === asked) ?? (hasConfirmed ? "confirmed" : "applied");
  const List = lists[tab];
  return <List tab={tab} onTab={(chosen) => router.setParams({ tab: chosen })} />;
}
