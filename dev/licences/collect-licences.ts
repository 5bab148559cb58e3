import { readdirSync, readFileSync } from "node:fs";
import { join, posix } from "node:path";
import type { LicenceCatalogue } from "@/domain/licences";

interface LockedPackage {
  license?: string;
  dependencies?: Record<string, string>;
}

interface Notice {
  name: string;
  licence: string;
  text: string;
}

const REPOSITORY_ROOT = join(__dirname, "../..");

/** Dependencies of shipped packages that run only on the build machine or only in a browser. */
const UNSHIPPED_PACKAGES = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build-cache-provider|metro$|metro-config|plist|require-utils)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@(jridgewell|tailwindcss|types)\//,
  /^@radix-ui\/react-tabs$/,
  /^(babel-preset-expo|expo-modules-autolinking|expo-modules-cli|metro-source-map|hermes-compiler|flow-parser)$/,
  /^(canvaskit-wasm|convert-source-map|lightningcss|react-devtools-core|tailwindcss|tinyglobby|ws|xml2js|yargs)$/,
  /^react-native-skia-apple-(macos|tvos)$/,
];

/** In the bundle through Metro, so no `dependencies` field leads to it. */
const IMPLICIT_PACKAGES = ["@react-native/js-polyfills"];

function readText(path: string): string {
  return readFileSync(join(REPOSITORY_ROOT, path), "utf8").replaceAll("\r\n", "\n").trim();
}

/** Follows Node's lookup through the lock file: the nearest `node_modules` at or above `directory` that has `name`. */
function resolveLockedPath(packages: Record<string, LockedPackage>, directory: string, name: string): string {
  const path = posix.join(directory, "node_modules", name);
  if (path in packages) {
    return path;
  }
  if (directory === ".") {
    throw new Error(`package-lock.json has no entry for ${name}`);
  }
  return resolveLockedPath(packages, posix.dirname(directory), name);
}

function readPackageNotice(path: string, { license: licence = "Unspecified" }: LockedPackage): Notice {
  const name = path.slice(path.lastIndexOf("node_modules/") + "node_modules/".length);
  const fileName = readdirSync(join(REPOSITORY_ROOT, path))
    .sort()
    .find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName ? readText(`${path}/${fileName}`) : `${licence}\n\nhttps://www.npmjs.com/package/${name}`;
  return { name, licence, text };
}

function listPackageNotices(): Notice[] {
  const packages: Record<string, LockedPackage> = JSON.parse(readText("package-lock.json")).packages;
  const paths = new Set(["", ...IMPLICIT_PACKAGES.map((name) => resolveLockedPath(packages, ".", name))]);
  // Iterating a Set also visits the entries that the loop adds.
  for (const path of paths) {
    Object.keys(packages[path]?.dependencies ?? {})
      .filter((name) => !UNSHIPPED_PACKAGES.some((pattern) => pattern.test(name)))
      .forEach((name) => paths.add(resolveLockedPath(packages, path || ".", name)));
  }
  paths.delete("");
  return [...paths].map((path) => readPackageNotice(path, packages[path] ?? {}));
}

function readSqlCipherLicence(): string {
  const source = readText("node_modules/expo-sqlite/vendor/sqlcipher/sqlite3.c");
  const [comment] = /Copyright \(c\) [\d-]+, ZETETIC LLC[\s\S]+?SUCH DAMAGE\./.exec(source) ?? [];
  if (!comment) {
    throw new Error("expo-sqlite's sqlite3.c has no SQLCipher licence comment");
  }
  return comment.replaceAll(/^\*\* ?/gm, "");
}

/** Fonts and native libraries inside the packages, which have licences of their own. */
function listEmbeddedNotices(): Notice[] {
  const readCryptoLicence = (path: string): string => readText(`node_modules/react-native-quick-crypto/deps/${path}`);
  return [
    { name: "BLAKE3", licence: "CC0-1.0", text: readCryptoLicence("blake3/LICENSE_CC0") },
    { name: "Hermes", licence: "MIT", text: readText("node_modules/react-native/LICENSE") },
    { name: "Inter", licence: "OFL-1.1", text: readText("node_modules/@expo-google-fonts/inter/LICENSE_FONT") },
    { name: "Ionicons", licence: "MIT", text: "MIT\n\nhttps://github.com/ionic-team/ionicons" },
    { name: "ncrypto", licence: "MIT", text: readCryptoLicence("ncrypto/LICENSE") },
    { name: "OpenSSL", licence: "Apache-2.0", text: "Apache-2.0\n\nhttps://github.com/openssl/openssl" },
    { name: "simdutf", licence: "MIT", text: readCryptoLicence("simdutf/LICENSE-MIT") },
    { name: "Skia", licence: "BSD-3-Clause", text: "BSD-3-Clause\n\nhttps://skia.org" },
    { name: "SQLCipher", licence: "BSD-3-Clause", text: readSqlCipherLicence() },
  ];
}

/** Lists the open-source software in a release, by name, from package-lock.json and the installed packages. */
export function collectLicences(): LicenceCatalogue {
  const noticesByName = new Map([...listPackageNotices(), ...listEmbeddedNotices()].map((item) => [item.name, item]));
  const notices = [...noticesByName.values()].sort((first, second) => first.name.localeCompare(second.name, "en"));
  const texts = [...new Set(notices.map((notice) => notice.text))];
  return {
    entries: notices.map(({ name, licence, text }) => ({ name, licence, textIndex: texts.indexOf(text) })),
    texts,
  };
}
