// The browser has a lighter View, in the sibling file.
export { View } from "react-native";
