// Files that our libraries import and our app never runs. Metro would bundle them all the same, and Expo's tree shaking
// finds a fiftieth of the script where this finds a fifth. Each is a folder of node_modules, with names in it that are
// replaced by an empty module. Take a name out before using what it holds: the journeys fail if one was needed.

const everywhere = {
  // 17 MB of symbol fonts.
  "expo-symbols": ["build"],
  // Messages in forty languages, and the conversion of schemas to and from other forms.
  "zod/v4": ["locales/index", "compile", "serialize", "deserialize", "from-json-schema", "json-schema-generator"],
};

const onTheWeb = {
  ...everywhere,
  // Only the server turns schemas into JSON Schema.
  zod: ["json-schema-processors", "to-json-schema", "deep-partial", "in-out"],
  // It sends by XMLHttpRequest.
  axios: ["adapters/fetch"],
  "react-i18next": [
    "Trans",
    "TransWithoutContext",
    "IcuTrans",
    "IcuTransWithoutContext",
    "withTranslation",
    "withSSR",
    "useSSR",
  ],
  "@tanstack/query-core": ["queriesObserver", "streamedQuery"],
  "expo-crypto": ["aes"],
  // Screens draw their own headers, links, tab bar and errors.
  "expo-router/build": [
    ...["views/Sitemap", "views/ErrorBoundary", "views/Toast", "toolbar", "StackSearchBar", "color"],
    ...["link/ExpoLink", "link/elements", "link-apple-zoom", "link-apple-zoom-target"],
  ],
  "@react-navigation/elements": [
    ...["Header/Header", "HeaderBackButton", "HeaderBackground", "HeaderButton", "HeaderTitle"],
    ...["Badge", "Button", "Label/Label", "PlatformPressable"],
  ],
  "@react-navigation/bottom-tabs": ["BottomTabItem"],
  // The router has its own container and linking.
  "@react-navigation/native": ["NavigationContainer", "createStaticNavigation", "Link"],
  "react-native-screens": ["ScreenStackItem"],
  // Our lists are FlashLists, our controls are Pressables, and the tabs' one animation is a timing.
  "react-native-web": [
    ...["FlatList", "SectionList", "VirtualizedList", "AnimatedFlatList", "AnimatedSectionList"],
    ...["Touchable", "TouchableHighlight", "TouchableOpacity", "TouchableWithoutFeedback", "PanResponder"],
    ...["Button", "CheckBox", "Picker", "ProgressBar", "Switch", "ImageBackground", "LayoutAnimation"],
    ...["AnimatedMock", "SpringAnimation", "DecayAnimation", "StyleSheet/validate"],
  ],
  // With no token there is no street map, and Expo would still link its stylesheet from the page.
  ...(!process.env.EXPO_PUBLIC_MAPBOX_TOKEN && { "@rnmapbox/maps": ["lib"] }),
};

function patternOf(table) {
  const folders = Object.entries(table).map(([folder, names]) => `${folder}/(.*/)?(${names.join("|")})(/|\\.m?js$)`);
  return new RegExp(`/node_modules/(${folders.join("|")})`);
}

const unusedOnTheWeb = patternOf(onTheWeb);
const unusedEverywhere = patternOf(everywhere);

/** While developing, the libraries also run their checks and draw their own notices. */
exports.isUnused = (file, platform, developing) =>
  (platform === "web" && !developing ? unusedOnTheWeb : unusedEverywhere).test(file.replaceAll("\\", "/"));
