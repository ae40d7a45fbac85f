import { canStoreText, type LessonText } from '@/data/lessons/lesson-texts';
import type { TextChange } from '@/data/lessons/text-changes';

import { applyReplacements, findReplacements } from './replacements';
import type { TextEdit } from './text-diff';
import { isDistinctive, splitTokens } from './tokens';

/** A proposed change to one text of a lesson. */
export interface Correction {
  target: LessonText;
  newText: string;
}

export function createTextChange({ target, newText }: Correction): TextChange {
  return { path: target.id, oldText: target.text, newText };
}

/** False if `newText` exceeds the length limit of its target, or is not a number where one is stored. */
export function canApplyCorrection({ target, newText }: Correction): boolean {
  return canStoreText(target, newText);
}

/** Returns a correction for each text that `rewriteText` changes. */
export function createCorrections(
  texts: LessonText[],
  rewriteText: (text: LessonText) => string,
): Correction[] {
  return texts
    .map((target) => ({ target, newText: rewriteText(target) }))
    .filter(({ target, newText }) => newText !== target.text);
}

/** `texts` are those of the lesson after `edits` were saved. */
export function findExactCorrections(
  texts: LessonText[],
  edits: TextEdit[],
  languageTag: string,
): Correction[] {
  const replacements = edits.flatMap((edit) => findReplacements(edit, languageTag));
  // An edited text can hold an occurrence that was missed, but what the learner typed must stay.
  const typedPhrases = replacements.map(({ newTokens }) => newTokens.join(''));
  const repeatableReplacements = replacements.filter((replacement) =>
    typedPhrases.every((phrase) => applyReplacements(phrase, [replacement]) === phrase),
  );

  return createCorrections(texts, ({ text }) => {
    if (edits.some(({ newText }) => newText === text)) return applyReplacements(text, repeatableReplacements);
    const editOfCopy = edits.find(({ oldText }) => oldText === text);
    if (editOfCopy && isDistinctive(splitTokens(text), languageTag)) return editOfCopy.newText;
    return applyReplacements(text, replacements);
  });
}

/** A rewording of a text that also has an exact match starts from the result of that match. */
function dependsOn(correction: Correction, dependency: Correction): boolean {
  return correction.target.id === dependency.target.id && correction.target.text === dependency.newText;
}

/** Selects `correction` with what it depends on, or deselects it with its dependents. Keeps the order of `corrections`. */
export function toggleCorrection(
  corrections: Correction[],
  selection: Correction[],
  correction: Correction,
): Correction[] {
  return selection.includes(correction)
    ? selection.filter((other) => other !== correction && !dependsOn(other, correction))
    : corrections.filter(
        (other) => other === correction || dependsOn(correction, other) || selection.includes(other),
      );
}
