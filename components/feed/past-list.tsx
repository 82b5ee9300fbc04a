import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { MyShiftsList, type MyShiftsTabProps } from "@/components/feed/my-shifts-list";
import { useHistoryList } from "@/components/history/use-history-list";

export function PastList(props: MyShiftsTabProps): ReactElement {
  return <MyShiftsList {...props} icon={History} {...useHistoryList()} />;
}
