import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "./button";
import type { FieldProps } from "./field";
import { PickerBox } from "./picker-box";
import { Sheet } from "./sheet";
import { useColors, useScheme } from "./theme";
import { View } from "./view";

type Props = FieldProps & {
  mode: "date" | "time";
  shown: string | undefined;
  opensAt: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick: (picked: Date) => void;
};

/** Android has a dialog of its own; iOS gives a bare control, which goes in our sheet. */
export function SystemPicker({ mode, opensAt, minimumDate, maximumDate, onPick, ...field }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const scheme = useScheme();
  const [draft, setDraft] = useState<Date>();
  const limits = { minimumDate, maximumDate };

  function open(): void {
    if (Platform.OS !== "android") return setDraft(opensAt);
    DateTimePickerAndroid.open({
      ...limits,
      mode,
      value: opensAt,
      is24Hour: true,
      onChange: (event, picked) => {
        if (event.type === "set" && picked) onPick(picked);
      },
    });
  }

  function finish(): void {
    if (draft) onPick(draft);
    setDraft(undefined);
  }

  return (
    <View>
      <PickerBox {...field} icon={mode === "date" ? Calendar : Clock} onPress={open} />
      <Sheet
        visible={draft !== undefined}
        title={field.label}
        onClose={() => setDraft(undefined)}
        footer={<Button label={t("ui.done")} onPress={finish} />}
      >
        <View className="items-center">
          <DateTimePicker
            {...limits}
            mode={mode}
            value={draft ?? opensAt}
            display={mode === "date" ? "inline" : "spinner"}
            locale={i18n.language === "en" ? "en-GB" : i18n.language}
            themeVariant={scheme}
            accentColor={colors.accent}
            onChange={(_event, picked) => setDraft(picked)}
          />
        </View>
      </Sheet>
    </View>
  );
}
