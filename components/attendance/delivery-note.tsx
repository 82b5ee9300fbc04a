import CloudOff from "lucide-react-native/icons/cloud-off";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note";
import type { Delivery } from "@/hooks/check-in";

/** The slim note under the clock: how the last tap went, or when location is read. */
export function DeliveryNote({ delivery, onDismiss }: { delivery?: Delivery; onDismiss?: () => void }): ReactElement {
  const { t } = useTranslation();
  if (!delivery) return <Note icon={MapPin} text={t("attendance.delivery.promise")} />;
  const title = t(`attendance.delivery.${delivery.state}.${delivery.kind}`);
  switch (delivery.state) {
    case "received":
      return <Note outcome tone="good" text={title} />;
    case "saved":
      return <Note outcome tone="waiting" icon={CloudOff} title={title} text={t("attendance.delivery.saved.text")} />;
    case "only_in_memory":
      return <Note tone="error" title={title} text={t("attendance.delivery.only_in_memory.text")} />;
    case "refused": {
      const action = onDismiss && { label: t("attendance.delivery.dismiss"), onPress: onDismiss };
      return <Note tone="error" title={title} text={delivery.message} action={action} />;
    }
  }
}
