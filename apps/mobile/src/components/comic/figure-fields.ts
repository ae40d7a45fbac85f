import { createNarrationField } from '@/components/corrections/narration-field';
import type { FormField } from '@/components/ui/form-modal';
import type { Figure } from '@/data/lessons/figure-schemas';
import { isInvalidBarValue, listFigureTexts } from '@/data/lessons/lesson-texts';

const MAX_LABEL_LENGTH = 50;
const MAX_PHRASE_LENGTH = 100;
const MAX_EQUATION_LENGTH = 200;

/** By path without its indexes. Each "#" of a label stands for one index. */
const FIELD_DEFINITIONS: Record<string, [label: string, maxCharacterCount: number]> = {
  title: ['Title', MAX_LABEL_LENGTH],
  guideComment: ['The guide’s comment', MAX_PHRASE_LENGTH],
  'lines.plainText': ['Equation #', MAX_EQUATION_LENGTH],
  'lines.note': ['Note on equation #', MAX_PHRASE_LENGTH],
  'symbols.symbol': ['Symbol #', MAX_LABEL_LENGTH],
  'symbols.meaning': ['Meaning of symbol #', MAX_PHRASE_LENGTH],
  'steps.label': ['Step #', MAX_LABEL_LENGTH],
  'steps.detail': ['Detail of step #', MAX_PHRASE_LENGTH],
  'events.date': ['Date #', MAX_LABEL_LENGTH],
  'events.label': ['Event #', MAX_LABEL_LENGTH],
  columns: ['Column #', MAX_LABEL_LENGTH],
  'rows.label': ['Row #', MAX_LABEL_LENGTH],
  'rows.cells': ['Row #, column #', MAX_PHRASE_LENGTH],
  xLabel: ['Horizontal axis', MAX_LABEL_LENGTH],
  yLabel: ['Vertical axis', MAX_LABEL_LENGTH],
  'series.name': ['Line #', MAX_LABEL_LENGTH],
  'markers.label': ['Marked point #', MAX_LABEL_LENGTH],
  unit: ['Unit', MAX_LABEL_LENGTH],
  'bars.label': ['Bar #', MAX_LABEL_LENGTH],
  'bars.value': ['Value of bar #', MAX_LABEL_LENGTH],
};

/** One field for each text of `figure`, named by its path. */
export function createFigureFields(figure: Figure): FormField[] {
  return listFigureTexts(figure).map(({ path, text }) => {
    if (path === 'narration') return createNarrationField(text);
    const definition = FIELD_DEFINITIONS[path.replace(/\.\d+/g, '')];
    if (!definition) throw new Error(`FIELD_DEFINITIONS has no entry for path=${path}`);
    const [labelTemplate, maxCharacterCount] = definition;
    const indexes = Array.from(path.matchAll(/\d+/g), ([digits]) => Number(digits));
    return {
      name: path,
      label: indexes.reduce((label, index) => label.replace('#', String(index + 1)), labelTemplate),
      initialValue: text,
      maxCharacterCount,
      multiline: maxCharacterCount > MAX_LABEL_LENGTH,
      getError: (value) =>
        isInvalidBarValue(path, value) ? 'Enter a number, such as 1200 or 2.5.' : undefined,
    };
  });
}
