import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Text } from "@/components/ui/text";
import { usePaidAs, usePayouts } from "@/hooks/payouts";
import { maskPixKey } from "@/shared/rules/pix-key";

/** The masked key. `readOnly` is for the screen that changes it. */
export function PixKeyCard({ readOnly = false }: { readOnly?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const paidAs = usePaidAs().data;
  const refused = usePayouts({ status: "failed", limit: 100 }).items.find(({ next }) => next?.step === "correct_key");
  if (!paidAs) return null;
  const { pixKeyType, pixKey, company } = paidAs;
  return (
    <Card stripe={refused ? "bad" : "brand"} testID="pix-key">
      <CardHeading
        title={t(readOnly ? "payouts.key.current" : "payouts.key.title")}
        subtitle={`${t(`payouts.key.type.${pixKeyType}`)} · ${maskPixKey(pixKeyType, pixKey)}`}
        aside={
          <Badge tone={refused ? "bad" : "good"} label={t(refused ? "payouts.key.refused" : "payouts.key.inUse")} />
        }
      />
      {company && <Text tone="quiet">{t("transfers.asCompany", company)}</Text>}
      {refused && (
        <Text tone="bad">{t(refused.automatic ? "payouts.key.refusedText" : "payouts.key.refusedByHand")}</Text>
      )}
      {!readOnly && (
        <Button
          small
          variant={refused ? "primary" : "secondary"}
          label={t(refused ? "payouts.correctKey" : "payouts.key.change")}
          onPress={() => router.push("/pix-key")}
        />
      )}
    </Card>
  );
}
