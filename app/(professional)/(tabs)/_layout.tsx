import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Search from "lucide-react-native/icons/search";
import UserRound from "lucide-react-native/icons/user-round";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { RoleTabs } from "@/components/shell/role-tabs";

export default function ProfessionalTabs(): ReactElement {
  return (
    <RoleTabs
      tabs={[
        ["feed", Search],
        ["my-shifts", CalendarCheck],
        ["earnings", Wallet],
        ["profile", UserRound],
      ]}
    />
  );
}
