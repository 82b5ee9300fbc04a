import { router } from "expo-router";
import type { TFunction } from "i18next";
import { showToast } from "@/components/ui/toast";

/** Returns to whichever screen wanted the site, or to the list when the form was opened from a link. */
export function leaveSavedSite(t: TFunction): void {
  showToast(t("organisations.sites.saved"), "success");
  if (router.canGoBack()) router.back();
  else router.replace("/org/sites");
}
