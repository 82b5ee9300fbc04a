// Stands for global.css, as Metro's compiled module does. Under Jest, NativeWind styles nothing unless it is asked to.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Platform } from "react-native";
import { StyleSheet } from "react-native-css-interop";
import "react-native-css-interop/dist/runtime/components";

const compiled = join(__dirname, `../../../dist/native-styles/${Platform.OS}.json`);
StyleSheet.registerCompiled(JSON.parse(readFileSync(compiled, "utf8")));
