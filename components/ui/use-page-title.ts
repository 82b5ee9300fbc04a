import { useIsFocused } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { InDetailPane } from "./split-view";

/** Names the browser's tab, and its entry in the history, after the screen in front. */
export function usePageTitle(title: string | undefined): void {
  const appName = useTranslation().t("common.appName");
  const inFront = useIsFocused();
  const inDetailPane = useContext(InDetailPane);
  useEffect(() => {
    if (Platform.OS === "web" && inFront && !inDetailPane) document.title = title ? `${title} · ${appName}` : appName;
  }, [appName, inDetailPane, inFront, title]);
}
