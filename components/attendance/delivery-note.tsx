import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note";
import { dismissRefusals, useDelivery, useLateRefusal } from "@/hooks/check-in";

type Props = { allocationId: string; /** Says nothing of what the server has accepted. */ untilReceived?: boolean };

/** How her last check-in, check-out or request went. */
export function DeliveryNote({ allocationId, untilReceived }: Props): ReactElement | null {
  const { t } = useTranslation();
  const delivery = useDelivery(allocationId);
  const isKept = useLateRefusal()?.allocationId === allocationId;
  if (!delivery) return null;
  const title = t(`attendance.delivery.${delivery.state}.${delivery.deed}`);
  switch (delivery.state) {
    case "received":
      return untilReceived ? null : <Note outcome tone="good" text={title} />;
    case "saved": {
      const isTap = delivery.deed === "check_in" || delivery.deed === "check_out";
      const text = t(isTap ? "attendance.delivery.saved.tapText" : "attendance.delivery.saved.text");
      return <Note outcome tone="waiting" icon={CloudOff} title={title} text={text} />;
    }
    case "only_in_memory":
      return <Note tone="error" title={title} text={t("attendance.delivery.only_in_memory.text")} />;
    case "refused": {
      const dismiss = { label: t("attendance.delivery.dismiss"), onPress: () => void dismissRefusals(allocationId) };
      return <Note tone="error" title={title} text={delivery.message} action={isKept ? dismiss : undefined} />;
    }
  }
}
