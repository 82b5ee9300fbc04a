import BadgeCheck from "lucide-react-native/icons/badge-check";
import Bell from "lucide-react-native/icons/bell";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Clock from "lucide-react-native/icons/clock";
import Scale from "lucide-react-native/icons/scale";
import Wallet from "lucide-react-native/icons/wallet";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { Icon, type Glyph } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { Notification } from "@/shared/contracts/notifications";
import type { NotificationKind } from "@/shared/rules/vocabulary";

const icons: Partial<Record<NotificationKind, Glyph>> = {
  urgent_shift: Zap,
  application_update: CalendarCheck,
  payout: Wallet,
  credential: BadgeCheck,
  attendance: Clock,
  case: Scale,
};

type Props = { message: Notification; time: string; onPress: () => void };

export function MessageCard({ message, time, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const unread = message.readAt === null;
  return (
    <Card stripe={unread ? "brand" : undefined} onPress={onPress}>
      <View className="flex-row gap-3">
        <Icon icon={icons[message.kind] ?? Bell} tone={unread ? "accent" : "quiet"} />
        <View className="flex-1 gap-1">
          <Text variant={unread ? "strong" : "label"}>{message.title}</Text>
          <Text tone="quiet">{message.body}</Text>
          <Text variant="detail" tone={unread ? "accent" : "quiet"}>
            {unread ? `${time} · ${t("notifications.unread")}` : time}
          </Text>
        </View>
      </View>
    </Card>
  );
}
