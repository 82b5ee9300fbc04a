import type { TextInputProps } from "react-native";

export const emailKeyboard = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextInputProps;

export const phoneKeyboard = { inputMode: "tel", autoComplete: "tel" } satisfies TextInputProps;

export const codeKeyboard = { autoCapitalize: "characters", autoCorrect: false, autoComplete: "off" } as const;
