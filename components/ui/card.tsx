import type { ReactElement, ReactNode } from "react";
import { classes } from "./classes";
import { stripes, type Stripe } from "./stripes";
import { Touchable } from "./touchable";
import { View } from "./view";

type Props = {
  children: ReactNode;
  stripe?: Stripe;
  chosen?: boolean;
  onPress?: () => void;
  /** Buttons of a pressable card go here, since one control may not hold another. */
  footer?: ReactNode;
  /** Placement only, such as `flex-1`. */
  className?: string;
  testID?: string;
};

export function Card({ children, stripe, chosen, onPress, footer, className, testID }: Props): ReactElement {
  const resting = stripe ? ["border-l-4", stripes[stripe]] : "border border-hairline";
  // The padding gives back what the thicker edge takes, so choosing a card moves nothing.
  const body = classes("grow gap-2 rounded-card", chosen ? "p-[15px]" : "p-4");
  return (
    <View
      testID={testID}
      className={classes("rounded-card", chosen ? "border-2 border-accent bg-wash" : ["bg-card", resting], className)}
    >
      {onPress ? (
        <Touchable onPress={onPress} className={body} {...(chosen && { "aria-current": true })}>
          {children}
        </Touchable>
      ) : (
        <View className={body}>{children}</View>
      )}
      {footer ? <View className="gap-3 px-4 pb-4">{footer}</View> : null}
    </View>
  );
}
