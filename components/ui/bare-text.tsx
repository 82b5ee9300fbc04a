// The browser has a lighter Text, in the sibling file.
export { Text as BareText } from "react-native";
