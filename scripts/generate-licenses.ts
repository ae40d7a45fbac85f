// Prints the licenses of the packages and fonts that ship in the app. Run it from the repository root.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { init as scanLicenses, type ModuleInfo } from 'license-checker-rseidelsohn';

import type { License } from '@/constants/licenses';

const APP_LOCATION = 'apps/mobile';

/** Dependencies of the app's packages that run only in Node or in a browser. */
const UNSHIPPED_PACKAGES = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|config-plugins|config-types|env|fingerprint|image-utils)$/,
  /^@expo\/(local-build-cache-provider|metro|metro-config|plist|require-utils|schema-utils)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@(jridgewell\/|radix-ui\/react-tabs$|types\/)/,
  /^(babel-preset-expo|expo-modules-autolinking|expo-modules-cli|flow-parser|metro-source-map)$/,
  /^(follow-redirects|form-data|https-proxy-agent|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

/** Metro adds code from these packages to the bundle, but none from their dependencies. */
const BUNDLER_RUNTIME_PACKAGES = ['@expo/cli', '@react-native/js-polyfills'];

interface PackageNode {
  name: string;
  version: string;
  location: string;
  dependencies?: Record<string, string>;
  /** The locations of its dependencies of every type. */
  to: string[];
}

/** Reads the lock file and skips optional dependencies, so that the result is the same on every system. */
function findShippedPackages(): PackageNode[] {
  const output = execFileSync('npm', ['query', '*', '--package-lock-only'], { maxBuffer: Infinity });
  const nodes: PackageNode[] = JSON.parse(output.toString());
  const shippedNodes = new Set(nodes.filter((node) => node.location === APP_LOCATION));

  // The loop also visits the nodes that it adds.
  for (const { to, dependencies = {} } of shippedNodes) {
    for (const node of nodes.filter(({ name, location }) => name in dependencies && to.includes(location))) {
      if (!UNSHIPPED_PACKAGES.some((pattern) => pattern.test(node.name))) shippedNodes.add(node);
    }
  }
  const runtimeNodes = nodes.filter((node) => BUNDLER_RUNTIME_PACKAGES.includes(node.name));
  return [...shippedNodes, ...runtimeNodes].filter((node) => node.location !== APP_LOCATION);
}

/** License files are laid out for a terminal, so this drops horizontal rules and unwraps paragraphs. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .replace(/^[-=]{3,}$/gm, '')
    .trim()
    .split(/\s*\n\s*\n\s*/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n\n');
}

function createLicense({ name, location }: PackageNode, moduleInfo: ModuleInfo | undefined): License {
  if (!moduleInfo) throw new Error(`location=${location} differs from package-lock.json: run npm ci`);
  const { licenses, licenseFile = '', publisher, repository } = moduleInfo;

  // The scanner reports the README of a package that has no license file, and misses a font's own license.
  const texts = [path.join(location, 'LICENSE_FONT'), licenseFile]
    .filter((filePath) => existsSync(filePath) && !/^readme/i.test(path.basename(filePath)))
    .map(readLicenseText);
  const attribution = [`${licenses} License`, publisher && `Published by ${publisher}`, repository];
  const paragraphs = texts.length > 0 ? texts : attribution.filter(Boolean);
  return { name, identifier: String(licenses), text: paragraphs.join('\n\n') };
}

async function printLicenses(): Promise<void> {
  const moduleInfos = await promisify(scanLicenses)({ start: '.' });
  const licenses = findShippedPackages()
    .sort((first, second) => first.name.localeCompare(second.name, 'en'))
    .map((node) => createLicense(node, moduleInfos[`${node.name}@${node.version}`]));
  // Versions of a package that have the same license become one entry.
  const entries = new Set(licenses.map((license) => JSON.stringify(license)));
  console.log(`[\n${[...entries].join(',\n')}\n]`);
}

void printLicenses();
