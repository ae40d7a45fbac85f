import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { SimulationResult } from '@tests/support/exam-simulation';

const SCRIPT_PATH = require.resolve('@tests/support/exam-simulation');

describe('a learner who follows the plan and does not miss the last day', () => {
  let results: SimulationResult[];

  beforeAll(() => {
    const options = { cwd: path.dirname(SCRIPT_PATH), encoding: 'utf8' } as const;
    results = JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', SCRIPT_PATH], options));
  });

  it('has read every lesson before the exam', () => {
    expect(results.filter((result) => !result.isEveryLessonRead)).toEqual([]);
  });

  it('has seen every card before the exam', () => {
    expect(results.filter((result) => !result.isEveryCardSeen)).toEqual([]);
  });

  it('has a mean predicted recall of at least 90% on the day of the exam', () => {
    expect(results.filter((result) => result.meanRecall < 0.9)).toEqual([]);
  });

  it('is done for the day after the work that the plan first listed', () => {
    expect(results.filter((result) => result.grownPlanCount > 0)).toEqual([]);
  });
});
