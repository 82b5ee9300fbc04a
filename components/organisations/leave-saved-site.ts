import type { TFunction } from "i18next";
import { leaveScreen } from "@/components/ui/screen-header";
import { showToast } from "@/components/ui/toast";

/** Returns to whichever screen wanted the site, or to the list when the form was opened from a link. */
export function leaveSavedSite(t: TFunction): void {
  showToast(t("organisations.sites.saved"), "success");
  leaveScreen("/org/sites");
}
