import { router } from "expo-router";
import Building from "lucide-react-native/icons/building";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { LoadFailure, type Loadable } from "@/components/ui/load-failure";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";

/** Stands in for the editor while what it needs is loading, has failed to load, or is a site that does not exist yet. */
export function EditorPending({ title, queries }: { title: string; queries: Loadable[] }): ReactElement {
  const { t } = useTranslation();
  const failed = queries.find((query) => query.error);

  function content(): ReactElement {
    if (failed) return <LoadFailure query={failed} />;
    if (queries.some((query) => query.isPending)) return <Skeleton />;
    return (
      <EmptyState
        icon={Building}
        title={t("shifts.editor.noSiteTitle")}
        text={t("shifts.editor.noSiteText")}
        action={{ label: t("shifts.editor.addSite"), onPress: () => router.push("/org/sites/new") }}
      />
    );
  }

  return (
    <Screen back title={title}>
      {content()}
    </Screen>
  );
}
