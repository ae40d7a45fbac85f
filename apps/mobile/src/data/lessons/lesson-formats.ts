import { z } from 'zod';

import type { StoredFormat } from '@/data/storage/stored-value';
import { getFileExtension } from '@/lib/file-extension';

import { type Deck, deckSchema } from './deck-schemas';
import { SOURCE_FILE_NAME } from './lesson-paths';
import {
  type LessonContent,
  lessonContentSchema,
  type LessonRecord,
  lessonRecordSchema,
} from './lesson-schemas';
import type { SourceFormat } from './request-schemas';

// A schema of an older version lists only the fields that its upgrade reads.
const recordV1Schema = z.looseObject({
  status: z.string(),
  sourceName: z.string().nullable(),
  panelCount: z.int(),
  coverImagePath: z.string().nullable(),
});
const contentV1Schema = z.looseObject({
  sections: z.array(z.looseObject({})),
  panels: z.array(z.looseObject({ imagePath: z.string().nullable() })),
});
const deckV1Schema = z.looseObject({ cards: z.array(z.looseObject({})) });

function getFileName(path: string | null): string | null {
  return path?.split('/').at(-1) ?? null;
}

/** Version 1 took the format from the name. */
function getV1SourceFormat(sourceName: string): SourceFormat {
  const extension = getFileExtension(sourceName);
  return extension === 'pdf' || extension === 'pptx' ? extension : 'text';
}

function upgradeRecordToV2(value: unknown): unknown {
  const record = recordV1Schema.parse(value);
  return {
    ...record,
    // Version 1 stored this status until the source was copied.
    ...(record.status === 'draft' && { status: 'failed', errorCode: 'source_missing' }),
    sourceFileNames:
      record.sourceName !== null && record.panelCount === 0 && record.status !== 'draft'
        ? [SOURCE_FILE_NAME]
        : [],
    sourceFormat: record.sourceName === null ? null : getV1SourceFormat(record.sourceName),
    courseId: null,
    pageRanges: null,
    requestedLanguageTag: null,
    educationLevel: null,
    isContentComplete: record.panelCount > 0,
    coverImageName: getFileName(record.coverImagePath),
    questionCount: 0,
    answerCount: 0,
    correctAnswerCount: 0,
    deckSummary: null,
    finishedAt: record.lastPanelIndex === null ? record.lastReadAt : null,
  };
}

function upgradeContentToV2(value: unknown): unknown {
  const content = contentV1Schema.parse(value);
  return {
    ...content,
    omittedTopics: [],
    sourceErrors: [],
    sections: content.sections.map((section) => ({ ...section, keyTerms: [], question: null })),
    panels: content.panels.map((panel) => ({
      ...panel,
      imageName: getFileName(panel.imagePath),
      shot: 'two_shot',
      figure: null,
      explanations: [],
    })),
  };
}

function upgradeDeckToV2(value: unknown): unknown {
  const deck = deckV1Schema.parse(value);
  return { ...deck, cards: deck.cards.map((card) => ({ ...card, isCustom: false })), savedPass: null };
}

export const RECORD_FORMAT: StoredFormat<LessonRecord> = {
  // Launch validates every record.
  schema: z.compile(lessonRecordSchema),
  upgrades: [upgradeRecordToV2],
};

export const CONTENT_FORMAT: StoredFormat<LessonContent> = {
  schema: lessonContentSchema,
  upgrades: [upgradeContentToV2],
};

export const FOLDED_CONTENT_FORMAT: StoredFormat<string> = { schema: z.string(), upgrades: [] };

export const DECK_FORMAT: StoredFormat<Deck> = { schema: deckSchema, upgrades: [upgradeDeckToV2] };
