import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TimeFieldProps } from "./time-field";
import { readTime } from "./typed-moment";
import { TypedMomentField } from "./typed-moment-field";

export function TimeField(field: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TypedMomentField
      {...field}
      shown={field.value}
      read={readTime}
      placeholder={t("ui.timePattern")}
      unreadable={t("ui.unreadableTime")}
    />
  );
}
