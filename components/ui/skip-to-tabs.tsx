import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "./text";
import { Touchable } from "./touchable";

function focusTabs(): void {
  const selected = Array.from(document.querySelectorAll<HTMLElement>("nav [aria-selected=true]"));
  selected.find((tab) => tab.offsetParent)?.focus();
}

/** In a narrow browser the tab bar comes after a list that may never end. This shows only under the keyboard's focus. */
export function SkipToTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={focusTabs}
      className="pointer-events-none absolute left-4 top-2 z-10 min-h-12 justify-center rounded-field bg-ink px-4 opacity-0 focus:opacity-100"
    >
      <Text variant="strong" tone="inverse">
        {t("ui.skipToTabs")}
      </Text>
    </Touchable>
  );
}
