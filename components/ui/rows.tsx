import { Fragment, type ReactElement } from "react";
import { Divider } from "./divider";
import { Text } from "./text";
import type { Tone } from "./tone";
import { View } from "./view";

export type Row = { label: string; value: string | number | ReactElement; tone?: Tone };

/** Labels and values between hairlines. A row that is `false` or missing is left out, so conditions can be written in place. */
export function Rows({ rows }: { rows: (Row | false | null | undefined)[] }): ReactElement {
  return (
    <View className="gap-2.5">
      {rows
        .filter((row) => !!row)
        .map(({ label, value, tone }, index) => (
          <Fragment key={`${index} ${label}`}>
            {index > 0 && <Divider />}
            <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5">
              <Text tone="quiet" className="max-w-full">
                {label}
              </Text>
              {typeof value === "object" ? (
                value
              ) : (
                <Text variant="label" tone={tone} selectable className="max-w-full">
                  {value}
                </Text>
              )}
            </View>
          </Fragment>
        ))}
    </View>
  );
}
