import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text";
import type { Shift } from "@/shared/contracts/shifts";

export function ShiftTexts({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const written = (["description", "requirements"] as const).filter((name) => shift[name]);
  return (
    <>
      {written.map((name) => (
        <Fragment key={name}>
          <Text variant="caps" tone="quiet" className="pt-2">
            {t(`shifts.editor.${name}`)}
          </Text>
          <Text selectable>{shift[name]}</Text>
        </Fragment>
      ))}
    </>
  );
}
