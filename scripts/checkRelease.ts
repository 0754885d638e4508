import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const OUTPUT_DIRECTORY = 'build/release';
const PLATFORMS = ['android', 'ios'];
const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_SIZE_MB = 13.5;
/** Source map paths start with a slash and are relative to the project root. */
const TOOLING_SOURCE_PATTERN = /^\/(dev|test)\//;
const ENTRY_SOURCE = '/index.tsx';

const exportMetadataSchema = z.object({
  fileMetadata: z.record(z.string(), z.object({ bundle: z.string().endsWith('.hbc') })),
});

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const manifestSchema = z.object({
  'uses-permission': z.array(
    z.object({ $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }) }),
  ),
});

/** Returns the command's standard output. */
function runExpo(commandArguments: string[]): string {
  return execFileSync('npx', ['expo', ...commandArguments], { encoding: 'utf8' });
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function reportFailure(message: string): void {
  console.error(`Release check failed: ${message}`);
  process.exitCode = 1;
}

function checkPermissions(): void {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  const manifest = manifestSchema.parse(config._internal.modResults.android.manifest.manifest);
  const permissions = manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);

  console.log(`android manifest: ${permissions.length} permissions`);
  for (const permission of permissions) {
    reportFailure(`the Android manifest keeps ${permission}`);
  }
}

function checkBundleSize(platform: string, bundlePath: string): void {
  const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
  console.log(`${platform} bundle: ${sizeMb.toFixed(2)} MB of bytecode`);
  if (sizeMb > MAX_BUNDLE_SIZE_MB) {
    reportFailure(`the ${platform} bundle exceeds ${MAX_BUNDLE_SIZE_MB} MB`);
  }
}

function checkBundleSources(platform: string, bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  if (!sources.includes(ENTRY_SOURCE)) {
    reportFailure(
      `the ${platform} source map lacks ${ENTRY_SOURCE}, so TOOLING_SOURCE_PATTERN may be outdated`,
    );
  }
  for (const source of sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source))) {
    reportFailure(`the ${platform} bundle contains ${source}`);
  }
}

function checkBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  console.log(`Exporting the bundles to ${OUTPUT_DIRECTORY}`);
  runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

  const { fileMetadata } = exportMetadataSchema.parse(readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    checkBundleSize(platform, bundlePath);
    checkBundleSources(platform, bundlePath);
  }
}

checkPermissions();
checkBundles();
