import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note";
import { useUnsentTimes } from "@/hooks/accounts";
import { useFarewell } from "@/lib/farewell";

/** Says why the user is at the sign-in, and what waits on the phone for them to come back. */
export function FarewellNote(): ReactElement | null {
  const { t } = useTranslation();
  const { farewell } = useFarewell();
  const count = useUnsentTimes(farewell?.reason === "expired" ? farewell.userId : undefined);
  if (!farewell) return null;
  if (farewell.reason === "deleted") return <Note tone="good" text={t("welcome.deleted")} />;
  if (count === 0) return <Note tone="waiting" text={t("welcome.expired")} />;
  return <Note tone="waiting" title={t("welcome.unsent.title", { count })} text={t("welcome.unsent.text")} />;
}
