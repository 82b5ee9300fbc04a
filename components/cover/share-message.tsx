import Copy from "lucide-react-native/icons/copy";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Share } from "react-native";
import { handOff } from "@/components/cover/hand-off";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pair } from "@/components/ui/pair";
import { Text } from "@/components/ui/text";
import { useCopy } from "@/hooks/clipboard";

/** A message as others will read it, and the ways to pass it on. */
export function ShareMessage({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { copy, copied } = useCopy();
  return (
    <>
      <Card>
        <Text selectable testID="shared-message">
          {message}
        </Text>
      </Card>
      <Button
        icon={MessageCircle}
        label={t("cover.share.whatsApp")}
        onPress={() => handOff(`https://wa.me/?text=${encodeURIComponent(message)}`)}
      />
      <Pair>
        <Button
          small
          variant="secondary"
          icon={Copy}
          label={t(copied ? "cover.share.copied" : "cover.share.copy")}
          onPress={() => copy(message)}
        />
        {Platform.OS !== "web" && (
          <Button
            small
            variant="secondary"
            icon={Share2}
            label={t("cover.share.otherApps")}
            onPress={() => void Share.share({ message })}
          />
        )}
      </Pair>
    </>
  );
}
