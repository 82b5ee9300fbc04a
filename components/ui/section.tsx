import type { ReactElement, ReactNode } from "react";
import { Button, type ButtonProps } from "./button";
import { Text } from "./text";
import { View } from "./view";

type Props = {
  title: string;
  subtitle?: string;
  /** A total, at the heading's right. */
  aside?: ReactNode;
  /** A link in the same place. */
  link?: Pick<ButtonProps, "label" | "spokenLabel" | "onPress">;
  children?: ReactNode;
};

export function Section({ title, subtitle, aside, link, children }: Props): ReactElement {
  return (
    <View className="gap-3 pt-2">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="heading" className="max-w-full">
            {title}
          </Text>
          {aside}
          {/* The link's target reaches beyond the heading's line, so that every heading stands as close to its content. */}
          {link && <Button {...link} small variant="link" className="-mx-2 -my-3 max-w-full" />}
        </View>
        {subtitle ? <Text tone="quiet">{subtitle}</Text> : null}
      </View>
      {children}
    </View>
  );
}
