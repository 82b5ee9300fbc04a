import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { classes } from "./classes";
import { CountBadge } from "./count-badge";
import { Icon, type Glyph } from "./icon";
import { Touchable } from "./touchable";

type Props = { icon: Glyph; label: string; onPress: () => void; count?: number; chosen?: boolean; disabled?: boolean };

export function IconButton({ icon, label, onPress, count = 0, chosen, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={count > 0 ? t("ui.labelled", { label, value: count }) : label}
      onPress={onPress}
      disabled={disabled}
      className={classes(
        "h-12 w-12 items-center justify-center rounded-control border",
        chosen ? "border-brand bg-brand" : "border-hairline bg-card",
        disabled && "opacity-40",
      )}
    >
      <Icon icon={icon} tone={chosen ? "white" : "ink"} />
      <CountBadge count={count} />
    </Touchable>
  );
}
