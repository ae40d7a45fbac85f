import { estimateWidthEm } from '@/lib/comic/text-wrap';
import { countCharacters } from '@/lib/text';

/** Largest first. */
const ANSWER_SIZES = [
  { maxLength: 8, style: { fontSize: 64, lineHeight: 70, letterSpacing: -2 } },
  { maxLength: 30, style: { fontSize: 36, lineHeight: 40, letterSpacing: -1 } },
];
const LONG_ANSWER_STYLE = { fontSize: 21, lineHeight: 26, letterSpacing: -0.2 };

const MAX_SHORT_QUESTION_LENGTH = 120;
const QUESTION_STYLE = { fontSize: 25, lineHeight: 29, letterSpacing: -0.5 };
const COMPACT_QUESTION_STYLE = { fontSize: 19, lineHeight: 24, letterSpacing: -0.2 };

/** Returns the largest size that the length of `answer` allows and at which no word is broken. */
export function getAnswerTextStyle(answer: string, textWidth: number, fontScale: number) {
  const length = countCharacters(answer);
  const wordWidthEm = Math.max(...answer.split(/\s+/).map((word) => estimateWidthEm(word, 'heading')));
  const size = ANSWER_SIZES.find(
    ({ maxLength, style }) => length <= maxLength && wordWidthEm * style.fontSize * fontScale <= textWidth,
  );
  return size?.style ?? LONG_ANSWER_STYLE;
}

export function getQuestionTextStyle(question: string, isCompact: boolean) {
  const isLong = countCharacters(question) > MAX_SHORT_QUESTION_LENGTH;
  return isCompact || isLong ? COMPACT_QUESTION_STYLE : QUESTION_STYLE;
}
