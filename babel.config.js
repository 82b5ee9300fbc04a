module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      // zustand's middleware uses import.meta, which Metro's web bundles cannot hold.
      ["babel-preset-expo", { jsxImportSource: "nativewind", unstable_transformImportMeta: true }],
      "nativewind/babel",
    ],
  };
};
