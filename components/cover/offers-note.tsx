import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { useFormat } from "@/hooks/format";
import { useOffers } from "@/hooks/offers";

/** Leads to the invitations that wait for her answer: to the shift itself when there is only one. */
export function OffersNote(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { items } = useOffers();
  const [first] = items;
  if (!first) return null;
  return (
    <LinkRows>
      <LinkRow
        icon={Mail}
        label={t("cover.offers.waiting", { count: items.length })}
        description={`${first.site.name} · ${format.schedule(first, first.site.timeZone)}`}
        onPress={() => router.push(items.length === 1 ? `/shifts/${first.id}` : "/offers")}
      />
    </LinkRows>
  );
}
