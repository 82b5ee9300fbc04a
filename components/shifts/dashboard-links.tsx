import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ContactRound from "lucide-react-native/icons/contact-round";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { View } from "@/components/ui/view";

const links = [
  ["shifts.new", Plus, "/org/shifts/new"],
  ["rota.title", CalendarDays, "/org/rota"],
  ["teams.title", ContactRound, "/org/team"],
  ["shifts.findProfessionals", Search, "/org/professionals"],
] as const;

export function DashboardLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {links.map(([label, icon, path], index) => (
        <Button
          key={path}
          small
          label={t(label)}
          icon={icon}
          variant={index === 0 ? "primary" : "secondary"}
          className="max-w-full grow"
          onPress={() => router.navigate(path)}
        />
      ))}
    </View>
  );
}
