import { canStoreText, type LessonText, type LessonTextKind } from '@/data/lessons/lesson-texts';
import type { TextChange } from '@/data/lessons/text-changes';

import { applyReplacements, findReplacements } from './replacements';
import type { TextEdit } from './text-diff';
import { isDistinctive, splitTokens } from './tokens';

const QUESTION_TEXT_KINDS: LessonTextKind[] = ['question', 'choice', 'feedback'];

/** A proposed change to one text of a lesson. */
export interface Correction {
  target: LessonText;
  newText: string;
  /**
   * Why it cannot be applied. `unstorable`: `newText` is too long, or not a number where one is stored.
   * `duplicateChoice`: the target belongs to a question that would have two equal choices.
   */
  conflict: 'unstorable' | 'duplicateChoice' | null;
}

type RewrittenText = Omit<Correction, 'conflict'>;

export function createTextChange({ target, newText }: Correction): TextChange {
  return { path: target.id, oldText: target.text, newText };
}

export function canApplyCorrection({ conflict }: Correction): boolean {
  return conflict === null;
}

/** The learner can select any subset, so a changed choice must differ from both versions of each other one. */
function hasDuplicateChoice(choices: RewrittenText[]): boolean {
  return choices.some(
    (choice) =>
      choice.newText !== choice.target.text &&
      choices.some(
        (other) => other !== choice && [other.target.text, other.newText].includes(choice.newText),
      ),
  );
}

function findConflict(
  { target, newText }: RewrittenText,
  rewrittenTexts: RewrittenText[],
): Correction['conflict'] {
  if (!canStoreText(target, newText)) return 'unstorable';
  if (!QUESTION_TEXT_KINDS.includes(target.kind)) return null;
  const choices = rewrittenTexts.filter(
    (other) => other.target.kind === 'choice' && other.target.sectionId === target.sectionId,
  );
  return hasDuplicateChoice(choices) ? 'duplicateChoice' : null;
}

/** Returns a correction for each text that `rewriteText` changes. */
export function createCorrections(
  texts: LessonText[],
  rewriteText: (text: LessonText) => string,
): Correction[] {
  const rewrittenTexts = texts.map((target) => ({ target, newText: rewriteText(target) }));
  return rewrittenTexts
    .filter(({ target, newText }) => newText !== target.text)
    .map((rewritten) => ({ ...rewritten, conflict: findConflict(rewritten, rewrittenTexts) }));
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
    typedPhrases.every((phrase) => applyReplacements(phrase, [replacement], languageTag) === phrase),
  );

  return createCorrections(texts, ({ text }) => {
    if (edits.some(({ newText }) => newText === text))
      return applyReplacements(text, repeatableReplacements, languageTag);
    const editOfCopy = edits.find(({ oldText }) => oldText === text);
    if (editOfCopy && isDistinctive(splitTokens(text), languageTag)) return editOfCopy.newText;
    return applyReplacements(text, replacements, languageTag);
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
