import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Flashcard, LessonResponse } from '@/data/api/generated';

import { REPOSITORY_ROOT } from './environment';

const CACHE_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules/.cache/drawn-lessons');
const INPUT_PATTERNS = [
  'dev/lessons/*/*.json',
  'dev/server/panelwise_dev/*.py',
  'apps/server/src/panelwise/{*,figures/*,lessons/*}.py',
];

export interface DrawnLesson {
  prompt: string;
  themeId: string;
  /** A bubble's `speaker` is a character role. */
  lesson: LessonResponse;
  cards: Flashcard[];
  imageNames: string[];
}

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const file of globSync(INPUT_PATTERNS, { cwd: REPOSITORY_ROOT }).sort())
    hash.update(readFileSync(path.join(REPOSITORY_ROOT, file)));
  return hash.digest('hex');
}

function exportLessons(cachePath: string): void {
  const json = execFileSync('apps/server/.venv/bin/python', ['-m', 'panelwise_dev.export_samples'], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, PYTHONPATH: 'dev/server' },
    maxBuffer: Infinity,
  });
  // Another worker must never read a partly written file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, json);
  renameSync(temporaryPath, cachePath);
}

/** Returns a lesson of `dev/lessons` as the server converts it, which takes seconds unless it is cached. */
export function readDrawnLesson(name: string): DrawnLesson {
  const cachePath = path.join(CACHE_DIRECTORY, `${hashInputs()}.json`);
  if (!existsSync(cachePath)) exportLessons(cachePath);
  return JSON.parse(readFileSync(cachePath, 'utf8'))[name];
}

export function readDrawnImage(name: string, imageName: string): Buffer {
  return readFileSync(path.join(REPOSITORY_ROOT, 'dev/lessons', name, imageName));
}
