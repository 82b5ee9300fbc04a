import Calendar from "lucide-react-native/icons/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DateFieldProps } from "./date-field";
import { Icon } from "./icon";
import { readDate, showDate } from "./typed-moment";
import { TypedMomentField } from "./typed-moment-field";
import { View } from "./view";

export function DateField({ min, max, ...field }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  // An unseen date input lies over the icon, to open the browser's calendar. The keyboard's way in is the text.
  const calendar = (
    <View aria-hidden className="h-12 w-11 items-center justify-center">
      <Icon icon={Calendar} tone="quiet" />
      <input
        type="date"
        tabIndex={-1}
        min={min}
        max={max}
        value={field.value}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => field.onChange(event.target.value)}
        className="absolute inset-0 h-full w-full cursor-pointer opacity-0"
      />
    </View>
  );
  return (
    <TypedMomentField
      {...field}
      shown={field.value ? showDate(field.value) : ""}
      read={readDate}
      placeholder={t("ui.datePattern")}
      unreadable={t("ui.unreadableDate")}
      accessory={calendar}
    />
  );
}
