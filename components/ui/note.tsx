import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Info from "lucide-react-native/icons/info";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { Button, type Action } from "./button";
import { classes } from "./classes";
import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { OnGreen, type Tone } from "./tone";
import { useAnnouncement } from "./use-announcement";
import { useIsCramped } from "./use-is-cramped";
import { View } from "./view";

const looks = {
  reassurance: { box: "border-l-4 border-l-brand bg-wash", icon: ShieldCheck, ink: "accent" },
  status: { box: "border border-hairline bg-card", icon: Info, ink: "quiet" },
  good: { box: "bg-good-tint", icon: CircleCheck, ink: "good" },
  waiting: { box: "bg-waiting-tint", icon: Clock, ink: "waiting" },
  error: { box: "bg-bad-tint", icon: CircleAlert, ink: "bad" },
} satisfies Record<string, { box: string; icon: Glyph; ink: Tone }>;

export type NoteTone = keyof typeof looks;

type Props = {
  text: string;
  title?: string;
  tone?: NoteTone;
  icon?: Glyph;
  action?: Action;
  /** The outcome of what the user just did. An error is always one. */
  outcome?: boolean;
};

export function Note({ text, title, tone = "status", icon, action, outcome }: Props): ReactElement {
  const cramped = useIsCramped();
  const look = looks[tone];
  useAnnouncement((outcome || tone === "error") && [title, text].filter(Boolean).join(". "));
  const announced =
    tone !== "reassurance" && ({ role: tone === "error" ? "alert" : "status", "aria-live": "polite" } as const);
  return (
    <View {...announced} className={classes("gap-2.5 rounded-control p-3", !cramped && "flex-row", look.box)}>
      <OnGreen value={false}>
        <Icon icon={icon ?? look.icon} tone={look.ink} />
        <View className={cramped ? "gap-0.5" : "flex-1 gap-0.5"}>
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text tone={tone === "reassurance" || tone === "status" ? "quiet" : "ink"}>{text}</Text>
          {action && (
            <Button {...action} variant="link" small className="-mb-3 -ml-[9px] -mt-1.5 max-w-full self-start" />
          )}
        </View>
      </OnGreen>
    </View>
  );
}
