// Text that is only words is drawn as a bare element, which is quicker than react-native-web's Text.
import type { ReactElement } from "react";
import { Text as FullText, type TextProps } from "react-native";

export function BareText(props: TextProps): ReactElement {
  const { className = "", children, maxFontSizeMultiplier, ...rest } = props;
  if (typeof children !== "string" || Object.values(rest).some((value) => value !== undefined)) {
    return <FullText {...props} />;
  }
  return (
    <span dir="auto" className={`words ${className}`}>
      {children}
    </span>
  );
}
