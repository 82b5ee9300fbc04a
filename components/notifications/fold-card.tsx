import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { InboxRow } from "@/components/notifications/inbox-rows";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";

type Props = Pick<InboxRow, "messages"> & { unfolded: boolean; onPress: () => void };

/** Stands for many messages of one notice. */
export function FoldCard({ messages, unfolded, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const [{ title, kind }] = messages;
  const unread = messages.some(({ readAt }) => !readAt);
  const sameTitle = messages.every((message) => message.title === title);
  const action = t(unfolded ? "notifications.fold" : "notifications.unfold", { total: messages.length });
  return (
    <Card stripe={unread ? "brand" : undefined} onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Icon icon={Layers} tone={unread ? "accent" : "quiet"} />
        <View className="flex-1 gap-1">
          <Text variant={unread ? "strong" : "label"}>{sameTitle ? title : t(`notifications.kinds.${kind}`)}</Text>
          <Text variant="detail" tone={unread ? "accent" : "quiet"}>
            {unread ? `${action} · ${t("notifications.unread")}` : action}
          </Text>
        </View>
        <Icon icon={unfolded ? ChevronUp : ChevronDown} tone="quiet" />
      </View>
    </Card>
  );
}
