import { spawnSync } from 'node:child_process';
import path from 'node:path';

import type { ESLint } from 'eslint';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../../..');
// Type-aware linting needs the path of a file that exists.
const DATA_MODULE_PATH = 'apps/mobile/src/data/storage/storage.ts';

const BANNED_STATEMENTS = [
  ["import { Plus } from 'lucide-react-native';", 'no-restricted-imports'],
  ["import { useFonts } from '@expo-google-fonts/shantell-sans';", 'no-restricted-imports'],
  ["import { addDays } from 'date-fns';", 'no-restricted-imports'],
  ["import { useState } from 'react';", 'no-restricted-imports'],
  ["import RootLayout from '@/app/_layout';", 'import/no-restricted-paths'],
  ["import '../../../../../dev/app/index';", 'import/no-restricted-paths'],
  ['[2, 1].toSorted();', 'no-restricted-properties'],
  ['void Array.fromAsync([]);', 'no-restricted-properties'],
  ['new Uint8Array().toBase64();', 'no-restricted-properties'],
  ['crypto.randomUUID();', 'no-restricted-properties'],
  ['new Intl.RelativeTimeFormat();', 'no-restricted-properties'],
  ['new Intl.Segmenter();', 'no-restricted-properties'],
  ['void __DEV__;', 'no-restricted-globals'],
  ["void (Platform.OS === 'web');", 'no-restricted-syntax'],
  ['Platform.select({ web: 1 });', 'no-restricted-syntax'],
] as const;
const ALLOWED_STATEMENTS = [
  "import Minus from 'lucide-react-native/icons/minus';",
  "import type { LucideIcon } from 'lucide-react-native';",
  "import { addHours } from 'date-fns/addHours';",
  "import type { Services } from '@/services/services';",
];

/** Lints all statements in one run, one per line, because ESLint takes seconds to start. */
function getRuleIdsByStatement(statements: string[]) {
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--format=json', '--stdin', '--stdin-filename', DATA_MODULE_PATH],
    {
      cwd: REPOSITORY_ROOT,
      input: statements.join('\n'),
      encoding: 'utf8',
    },
  );
  const [{ messages }]: [ESLint.LintResult] = JSON.parse(stdout);
  const restrictions = messages.filter(({ ruleId }) => ruleId?.includes('no-restricted'));
  return new Map(
    statements.map((statement, index) => [
      statement,
      restrictions.filter(({ line }) => line === index + 1).map(({ ruleId }) => ruleId),
    ]),
  );
}

describe('ESLint in the data layer', () => {
  const ruleIdsByStatement = getRuleIdsByStatement([
    ...ALLOWED_STATEMENTS,
    ...BANNED_STATEMENTS.map(([statement]) => statement),
  ]);

  it.each(BANNED_STATEMENTS)('bans %s', (statement, expectedRuleId) => {
    expect(ruleIdsByStatement.get(statement)).toEqual([expectedRuleId]);
  });

  it.each(ALLOWED_STATEMENTS)('allows %s', (statement) => {
    expect(ruleIdsByStatement.get(statement)).toEqual([]);
  });
});
