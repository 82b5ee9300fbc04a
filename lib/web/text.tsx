// As view.tsx, for text that is only words.
import type { ReactElement } from "react";
import { Text as FullText, type TextProps } from "react-native";

export default function Text(props: TextProps): ReactElement {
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
