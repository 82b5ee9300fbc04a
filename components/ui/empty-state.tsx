import Inbox from "lucide-react-native/icons/inbox";
import type { ReactElement } from "react";
import { Button, type Action } from "./button";
import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { View } from "./view";

export type EmptyStateProps = { title: string; text?: string; icon?: Glyph; action?: Action };

export function EmptyState({ title, text, icon = Inbox, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-1.5 rounded-card border border-hairline bg-card px-5 py-7">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-full bg-wash">
        <Icon icon={icon} size={24} tone="accent" />
      </View>
      <Text variant="lead" center>
        {title}
      </Text>
      {text ? (
        <Text tone="quiet" center className="max-w-sm">
          {text}
        </Text>
      ) : null}
      {action && <Button {...action} small className="mt-3 min-w-44 max-w-full" />}
    </View>
  );
}
