import BookUser from "lucide-react-native/icons/book-user";
import ListChecks from "lucide-react-native/icons/list-checks";
import Scale from "lucide-react-native/icons/scale";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { RoleTabs } from "@/components/shell/role-tabs";

export default function ReviewerTabs(): ReactElement {
  return (
    <RoleTabs
      tabs={[
        ["queue", ListChecks],
        ["cases", Scale],
        ["directory", BookUser],
        ["profile", UserRound],
      ]}
    />
  );
}
