import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Note } from "@/components/ui/note";
import { useChooseRail } from "@/hooks/payouts";

export function UnsupportedBank(): ReactElement {
  const { t } = useTranslation();
  const choose = useChooseRail();
  const onSuccess = (): void => router.dismissTo("/org/payments");
  return (
    <Card stripe="waiting">
      <CardHeading title={t("bank.unsupported.title")} subtitle={t("bank.unsupported.text")} />
      {choose.error && <Note tone="error" text={choose.error.message} />}
      <Button
        icon={QrCode}
        label={t("bank.unsupported.action")}
        busy={choose.isPending}
        onPress={() => choose.mutate({ body: { rail: "pix_code" } }, { onSuccess })}
      />
    </Card>
  );
}
