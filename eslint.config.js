const typescript = require("@typescript-eslint/eslint-plugin");
const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const typescriptFiles = ["**/*.{ts,tsx,mts}"];
const testFiles = ["**/*.test.{ts,tsx}", "tests/**"];

const never = (regex, message) => ({ regex, message });
const onlyTypes = (regex, message) => ({ regex, message, allowTypeImports: true });
const folders = (...names) => `^@/(${names.join("|")})(/|$)`;
const packages = (...names) => `^(${names.join("|")})(/|$)`;

const heavyImports = [
  onlyTypes("^lucide-react-native$", "Import lucide-react-native/icons/NAME: the root brings every icon."),
  onlyTypes("^@brazilian-utils/brazilian-utils$", "Import by sub-path: the root brings the whole library."),
];

const everySource = [
  ...heavyImports,
  never("^\\.\\./", "Import through @/, so that the folder rules can see it."),
  never(folders("tests", "bench", "scripts"), "The product does not depend on its tools."),
];

const mapbox = never(packages("@rnmapbox/maps", "mapbox-gl"), "Only components/map imports Mapbox.");
const anyPhoneCode = [
  never(folders("server", "drizzle"), "App and server meet only in shared/."),
  never(folders("app"), "Nothing imports a screen. Move the common part to components/ or hooks/."),
];
const phoneCode = [...anyPhoneCode, mapbox];

const axios = never(packages("axios", "socket.io-client"), "Reach the server through a hook.");
const api = onlyTypes(folders("lib/api"), "Reach the server through a hook.");
const devicePackages = never(
  packages(
    "@bugsnag/expo",
    "@notifee/react-native",
    "@react-native-async-storage/async-storage",
    "@react-native-community/netinfo",
    "expo-(clipboard|device|document-picker|file-system|haptics|image-manipulator|image-picker)",
    "expo-(location|secure-store|sharing|web-browser)",
  ),
  "Storage and the device sit behind lib/.",
);
const screenCode = [...phoneCode, axios, devicePackages];

const anyServerCode = [never(folders("app", "components", "hooks", "lib"), "App and server meet only in shared/.")];
const serverCode = [
  ...anyServerCode,
  never("^(@/server|\\.)/(demo|stand-in)(/|$)", "Live mode must not load this. Use import() where the mode is chosen."),
];

const serviceCode = [
  ...serverCode,
  never(
    `${folders("server/(http|routes|jobs)")}|${packages("express", "multer")}`,
    "A service knows nothing of its caller.",
  ),
  onlyTypes(folders("server/gateways"), "A service is handed its gateways, and imports only their interfaces."),
];

/** A folder of server/services may import only those that come before it here. */
// prettier-ignore
const serviceOrder = [
  "history", "visibility", "notifications", "files", "places", "credentials", "accounts", "organisations", "teams",
  "shifts", "sites", "matching", "alerts", "invitations", "search", "feed",
  "allocations", "applications", "cases", "payouts", "bank-files", "awards", "attendance", "approvals",
  "cover", "posting", "rota", "dashboard", "ratings", "earnings", "directory", "deletion", "restore",
];

function serviceAfter(allowed) {
  const others = `^@/server/services/(?!(${allowed.join("|")})/)[^/]+/`;
  return [...serviceCode, never(others, "That folder comes later in serviceOrder, in eslint.config.js.")];
}

/** What each folder may not import. Where two rows match a file, the later one holds. */
const importTable = {
  "app/**": [
    ...screenCode,
    onlyTypes(folders("lib/api", "lib/device", "lib/offline"), "A screen reads hooks and arranges components."),
  ],
  // The root layout is where lib's parts are started.
  "app/_layout.tsx": screenCode,
  "components/**": [...phoneCode, axios, api],
  "components/map/**": [...anyPhoneCode, axios, api],
  "components/ui/**": [
    ...phoneCode,
    axios,
    never(
      folders("hooks", "lib/api", "shared/contracts", "components/(?!ui/)[^/]+"),
      "The design system knows no subject.",
    ),
  ],
  "hooks/**": [...phoneCode, never(folders("components"), "Components use hooks, never the reverse.")],
  "lib/**": [...phoneCode, never(folders("hooks", "components"), "lib/ stands on shared/ alone.")],
  "shared/**": [
    never(
      "^(?!(\\.|@/shared|zod|i18next|date-fns|@date-fns/tz|@brazilian-utils/brazilian-utils)(/|$))",
      "shared/ runs on phone and server: only zod, i18next, and the date and identifier libraries.",
    ),
  ],
  "drizzle/**": [...anyServerCode, never(folders("server"), "The schema stands on shared/ alone.")],
  "server/**": serverCode,
  "server/{demo,stand-in}/**": anyServerCode,
  "server/{routes,jobs}/**": [
    ...serverCode,
    never(
      `${folders("drizzle", "server/gateways")}|${packages("drizzle-orm")}`,
      "Tables and gateways belong to services.",
    ),
  ],
  "server/services/**": serviceAfter([]),
  ...Object.fromEntries(
    serviceOrder.map((name, index) => [`server/services/${name}/**`, serviceAfter(serviceOrder.slice(0, index + 1))]),
  ),
};

const missingOnHermes = [
  ...["toSorted", "isWellFormed", "toWellFormed", "throwIfAborted"].map((property) => ({ property })),
  ...["DisplayNames", "DurationFormat", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
  ...["AbortSignal", "crypto"].map((object) => ({ object })),
].map((entry) => ({ ...entry, message: "Browsers and Node have this, but the phone's JavaScript engine does not." }));

const restrictImports = (patterns) => ({ "no-restricted-imports": ["error", { patterns }] });

module.exports = defineConfig([
  globalIgnores(["dist/", ".expo/", "android/", "ios/", "coverage/", "test-results/", "expo-env.d.ts"]),
  expo,
  {
    settings: {
      // Reading every package's source is what makes the import rules slow, and TypeScript checks those names.
      "import/ignore": ["node_modules"],
      "import/resolver": { typescript: { project: `${__dirname}/tsconfig.json` } },
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // The launcher imports the built server, which a fresh clone does not have yet.
      "import/no-unresolved": ["error", { ignore: ["/dist/server/"] }],
      ...restrictImports(heavyImports),
    },
  },
  { files: ["*.js"], languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } } },
  {
    files: typescriptFiles,
    extends: [typescript.configs["flat/recommended"]],
    rules: { "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }] },
  },
  {
    files: typescriptFiles,
    ignores: testFiles,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["{app,components,hooks,lib,shared}/**"],
    ignores: [...testFiles, "**/*.web.*"],
    rules: { "no-restricted-properties": ["error", ...missingOnHermes] },
  },
  {
    files: ["server/**"],
    ignores: ["server/services/allocations/changes.ts"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "CallExpression:matches([callee.property.name=update], [callee.name=rowUpdater])[arguments.0.name=allocations]",
          message: "An allocation changes only through changeAllocation.",
        },
      ],
    },
  },
  Object.entries(importTable).map(([files, patterns]) => ({
    files: [files],
    ignores: testFiles,
    rules: restrictImports([...everySource, ...patterns]),
  })),
]);
