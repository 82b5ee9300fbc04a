// Bugsnag's Expo client throws in a browser.
export { default } from "@bugsnag/browser";
