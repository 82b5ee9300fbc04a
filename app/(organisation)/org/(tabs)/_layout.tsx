import CalendarDays from "lucide-react-native/icons/calendar-days";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Radio from "lucide-react-native/icons/radio";
import UserRound from "lucide-react-native/icons/user-round";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { RoleTabs } from "@/components/shell/role-tabs";

export default function OrganisationTabs(): ReactElement {
  return (
    <RoleTabs
      tabs={[
        ["dashboard", LayoutDashboard],
        ["rota", CalendarDays],
        ["live", Radio],
        ["hours", ClipboardCheck],
        ["payments", Wallet],
        ["profile", UserRound],
      ]}
      railOnly={["rota"]}
    />
  );
}
