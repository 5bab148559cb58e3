import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** This script's arguments go to `expo export`. Bytecode is off because its compiler does not run on every machine. */
function exportBundles(): void {
  const platformFlags = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const flags = [...platformFlags, "--source-maps", "--no-bytecode", "--output-dir", OUTPUT_DIRECTORY];
  // Metro's default is a single worker on two cores.
  const workerFlags = ["--max-workers", String(availableParallelism())];
  const cliArguments = ["export", ...flags, ...workerFlags, ...process.argv.slice(2)];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], { stdio: "inherit" });
}

/** A source map lists every file of its bundle. */
function checkBundle(platform: string): void {
  const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith(".js.map"));
  if (!mapName) {
    throw new Error(`${directory} contains no source map`);
  }
  const { sections }: IndexedSourceMap = JSON.parse(readFileSync(join(directory, mapName), "utf8"));
  const sources = sections.flatMap((section) => section.map.sources);
  const projectSources = sources.filter((source) => !source.includes("node_modules/"));
  if (!projectSources.includes("/src/root.tsx")) {
    throw new Error(`The ${platform} source map does not list /src/root.tsx, so its paths cannot be checked`);
  }
  const developmentSources = projectSources.filter((source) => /^\/(dev|tests|benchmarks)\/|\.test\./.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(", ")}`);
  }
  const { size } = statSync(join(directory, mapName.replace(/\.map$/, "")));
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB, none from dev/`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
