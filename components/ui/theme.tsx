import { StatusBar } from "expo-status-bar";
import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { schemes, type Colors, type Scheme } from "./colors";
import { ThemeScope } from "./theme-scope";

export type ThemePreference = "system" | Scheme;

const SchemeContext = createContext<Scheme>("light");

type Props = { preference: ThemePreference; children: ReactNode };

export function ThemeProvider({ preference, children }: Props): ReactElement {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? system : preference;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeScope scheme={scheme} followsSystem={preference === "system"}>
        {children}
      </ThemeScope>
    </SchemeContext>
  );
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** Colour values for what cannot take a class: icons, SVG and native controls. */
export function useColors(): Colors {
  return schemes[useScheme()];
}
