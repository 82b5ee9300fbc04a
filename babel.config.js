const { refuseEmptiedImports } = require("./metro.unused");

module.exports = (api) => {
  const underJest = api.env("test");
  return {
    presets: [
      // zustand's middleware uses import.meta, which Metro's web bundles cannot hold.
      ["babel-preset-expo", { jsxImportSource: "nativewind", unstable_transformImportMeta: true }],
      "nativewind/babel",
    ],
    plugins: [refuseEmptiedImports],
    overrides: underJest ? [{ exclude: /node_modules/, plugins: ["./tests/native/support/inline-imports"] }] : [],
  };
};
