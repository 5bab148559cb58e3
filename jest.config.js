const { availableParallelism } = require("node:os");

const ALIASES = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@dev/(.*)$": "<rootDir>/dev/$1",
  "^@modules/(.*)$": "<rootDir>/modules/$1",
  "^@tests/(.*)$": "<rootDir>/tests/$1",
};

/** Packages that ship untranspiled code or only ES modules. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@formatjs",
  "@shopify/flash-list",
  "@shopify/react-native-skia",
  "nanoid",
  "standard-navigation",
  "uniwind",
];

const ADAPTER_TESTS = "<rootDir>/src/device/native/";

/** Metro handles `import()` itself, so Expo's preset leaves it for Jest, which needs `require()`. */
function createBabelTransform(caller) {
  return ["babel-jest", { caller: { name: "metro", ...caller }, plugins: ["@babel/plugin-transform-dynamic-import"] }];
}

/** Domain, database and service tests (`*.test.ts`) run in plain Node. */
const nodeProject = {
  displayName: "node",
  testEnvironment: "<rootDir>/tests/support/jest/node-environment.js",
  testMatch: ["<rootDir>/{src,dev,tests}/**/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/", ADAPTER_TESTS],
  moduleNameMapper: ALIASES,
  transform: { "\\.[jt]s$": createBabelTransform({ platform: "ios", isServer: true }) },
  transformIgnorePatterns: ["/node_modules/(?!nanoid/)"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/jest/setup-devices.ts"],
};

/** Screen tests (`*.test.tsx`) and native adapter tests run on the React Native tree. */
function createPlatformProject(platform) {
  const { watchPlugins: _watchPlugins, passWithNoTests: _passWithNoTests, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    displayName: platform,
    testEnvironment: "<rootDir>/tests/support/jest/react-native-environment.js",
    resolver: "<rootDir>/tests/support/jest/resolver.js",
    testMatch: ["<rootDir>/{src,tests}/**/*.test.tsx", `${ADAPTER_TESTS}*.test.ts`],
    moduleNameMapper: { ...preset.moduleNameMapper, ...ALIASES },
    transform: {
      ...preset.transform,
      // The React Compiler is on, as in the app's bundles.
      "\\.[jt]sx?$": createBabelTransform({ bundler: "metro", platform, supportsReactCompiler: true }),
      "\\.css$": "<rootDir>/tests/support/jest/css-transformer.js",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/jest/setup-devices.ts",
      "<rootDir>/tests/support/jest/setup-react-native.ts",
    ],
  };
}

module.exports = {
  // With a cold cache, the first render of a screen test transforms the whole app.
  testTimeout: 400_000,
  // The default leaves one core idle, which halves a two-core machine.
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: "2GB",
  projects: [nodeProject, createPlatformProject("ios"), createPlatformProject("android")],
};
