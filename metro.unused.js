// Files that our libraries import and our app never runs. Metro would bundle them all the same, and Expo's tree shaking
// finds a fiftieth of the script where this finds a fifth. A row earns its place by saving 3 kB or more.
//
// `files` are names in that `folder` of node_modules, which become empty modules. `gone` are the exports of `from` that
// stop working. The build fails if our code uses one of those, or if a name matches no file.
const { readdirSync } = require("node:fs");
const { join } = require("node:path");

const everywhere = [
  // 17 MB of symbol fonts.
  { folder: "expo-symbols", files: ["build"], gone: ["SymbolView"] },
  // Messages in forty languages, and the conversion of schemas to and from other forms.
  {
    folder: "zod/v4",
    files: ["locales/index", "compile", "serialize", "deserialize", "from-json-schema", "json-schema-generator"],
    from: "zod",
    gone: ["locales", "compile", "serialize", "deserialize", "fromJSONSchema"],
  },
];

const onTheWeb = [
  {
    folder: "zod",
    files: ["json-schema-processors", "to-json-schema", "deep-partial", "in-out"],
    gone: ["toJSONSchema", "deepPartial", "input", "output"],
  },
  // It sends by XMLHttpRequest.
  { folder: "axios", files: ["adapters/fetch"], gone: ["getAdapter"] },
  {
    folder: "react-i18next",
    files: ["Trans", "TransWithoutContext", "IcuTrans", "IcuTransWithoutContext", "withSSR", "useSSR"],
    gone: ["Trans", "TransWithoutContext", "IcuTrans", "IcuTransWithoutContext", "withSSR", "useSSR"],
  },
  {
    folder: "@tanstack",
    files: ["queriesObserver"],
    from: "@tanstack/react-query",
    gone: ["useQueries", "useSuspenseQueries", "QueriesObserver"],
  },
  {
    folder: "expo-crypto",
    files: ["aes"],
    gone: ["AESEncryptionKey", "AESSealedData", "aesEncryptAsync", "aesDecryptAsync"],
  },
  // The router has its own container and linking.
  {
    folder: "@react-navigation/native",
    files: ["NavigationContainer", "createStaticNavigation"],
    gone: ["NavigationContainer", "createStaticNavigation"],
  },
  // Screens draw their own headers, links, tab bar and errors.
  {
    folder: "expo-router/build",
    files: [
      "views/Sitemap",
      "views/ErrorBoundary",
      "views/Toast",
      "views/Unmatched",
      "toolbar",
      "StackSearchBar",
      "color",
      "link/ExpoLink",
      "link/elements",
      "link-apple-zoom",
      "link-apple-zoom-target",
    ],
    from: "expo-router",
    gone: ["Sitemap", "ErrorBoundary", "Unmatched", "Toolbar", "SearchBar", "Color", "Link"],
  },
  {
    folder: "@react-navigation/elements",
    files: ["Header/Header", "HeaderBackButton", "HeaderButton", "Badge", "Button", "PlatformPressable"],
    gone: ["Header", "HeaderBackButton", "HeaderButton", "Badge", "Button", "PlatformPressable"],
  },
  { folder: "@react-navigation/bottom-tabs", files: ["BottomTabItem"], gone: ["BottomTabBar"] },
  {
    folder: "react-native-screens/lib",
    files: ["ScreenStackItem"],
    from: "react-native-screens",
    gone: ["ScreenStackItem"],
  },
  // Our lists are FlashLists, our controls are Pressables, and the tabs' one animation is a timing.
  ...[
    ["FlatList", "SectionList", "VirtualizedList"],
    ["Touchable", "TouchableHighlight", "TouchableOpacity", "TouchableWithoutFeedback", "Button"],
    [
      "PanResponder",
      "CheckBox",
      "Switch",
      "Picker",
      "ProgressBar",
      "LayoutAnimation",
      "ImageBackground",
      "StyleSheet/validate",
    ],
  ].map((files) => ({ folder: "react-native-web/dist/exports", files, from: "react-native", gone: files })),
  {
    folder: "react-native-web/dist/vendor",
    files: [
      "AnimatedFlatList",
      "AnimatedSectionList",
      "AnimatedMock",
      "SpringAnimation",
      "DecayAnimation",
      ...["Addition", "Subtraction", "Multiplication", "Division", "Modulo", "DiffClamp"].map(
        (sum) => `Animated${sum}`,
      ),
    ],
    from: "react-native",
    gone: ["spring", "decay", "add", "subtract", "multiply", "divide", "modulo", "diffClamp"],
  },
  // With no token there is no street map, and Expo would still link its stylesheet from the page.
  ...(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ? [] : [{ folder: "@rnmapbox/maps", files: ["lib"], gone: [] }]),
];

const patternOf = (folder, name) => `/node_modules/${folder}/(.*/)?${name}(/|\\.m?js$)`;
const withSlashes = (path) => path.replaceAll("\\", "/");

/** While developing, the libraries also run their checks and draw their own notices. */
exports.isUnused = (() => {
  const [always, released] = [everywhere, [...everywhere, ...onTheWeb]].map(
    (rows) => new RegExp(rows.flatMap(({ folder, files }) => files.map((name) => patternOf(folder, name))).join("|")),
  );
  return (file, platform, developing) =>
    (platform === "web" && !developing ? released : always).test(withSlashes(file));
})();

exports.refuseStaleNames = (rows = [...everywhere, ...onTheWeb]) => {
  for (const { folder, files } of rows) {
    const installed = readdirSync(join(__dirname, "node_modules", folder), { recursive: true });
    const paths = installed.map((path) => `/node_modules/${folder}/${withSlashes(path)}`).join("\n");
    const stale = files.find((name) => !new RegExp(patternOf(folder, name), "m").test(paths));
    if (stale) throw new Error(`metro.unused.js names ${stale}, which ${folder} no longer has. Take it off the list.`);
  }
};

/** A Babel plugin for our own files. It sees named imports, and members such as `Animated.spring`. */
exports.refuseEmptiedImports = () => ({
  visitor: {
    Program(program, { filename = "" }) {
      if (filename.includes("node_modules")) return;
      for (const declaration of program.get("body").filter((node) => node.isImportDeclaration())) {
        const source = declaration.node.source.value;
        const gone = [...everywhere, ...onTheWeb].flatMap((row) =>
          (row.from ?? row.folder) === source ? row.gone : [],
        );
        for (const { imported, local } of declaration.node.specifiers) {
          const members = (program.scope.getBinding(local.name)?.referencePaths ?? []).map(
            ({ parent }) => parent.property?.name,
          );
          const used = [imported?.name, ...members].find((name) => gone.includes(name));
          if (used)
            throw declaration.buildCodeFrameError(
              `metro.unused.js empties ${used} of ${source}. Take it off that list to use it.`,
            );
        }
      }
    },
  },
});
