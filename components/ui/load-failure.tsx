import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./empty-state";
import { Note } from "./note";
import { useAnnouncement } from "./use-announcement";
import { View } from "./view";

/** The part of a query that both lists and records have. An error's message is a sentence for the user. */
export type Loadable = {
  isPending: boolean;
  error: { message: string } | null;
  refetch: () => unknown;
  isFetching?: boolean;
};

/** `stale` is for a failure with older data still on screen, which stays. */
export function LoadFailure({ query, stale }: { query: Loadable; stale?: boolean }): ReactElement {
  const { t } = useTranslation();
  const retry = { label: t("ui.retry"), onPress: () => void query.refetch(), busy: query.isFetching };
  useAnnouncement(!stale && t("ui.loadFailed"));
  if (stale) return <Note tone="waiting" text={t("ui.stale")} action={retry} />;
  return (
    <View role="alert" aria-live="polite">
      <EmptyState icon={CloudOff} title={t("ui.loadFailed")} text={query.error?.message} action={retry} />
    </View>
  );
}
