// The web's second script: everything that the sign-in can do without.
export { BackgroundWork } from "@/components/shell/background-work";

export const screens = require.context("../../app", true, /\.tsx$/);
