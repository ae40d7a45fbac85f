import {
  MAX_BUBBLE_LENGTH,
  MAX_CAPTION_LENGTH,
  MAX_HEADING_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/data/lessons/lesson-schemas';

import type { LessonSeed } from './seed-lessons';

const SECTION_COUNT = 3;
const PANELS_PER_SECTION = 2;
const MAX_SLIDE_CAPTION_LENGTH = 120;

interface ContentText {
  languageTag: string;
  title: string;
  heading: string;
  bodyText: string;
  caption: string;
  bubbleTexts: string[];
}

/** Repeats one model-written section and panel, so that the text appears in every panel layout. */
function createStressSeed(themeId: string, text: ContentText): LessonSeed {
  const { languageTag, title, heading, bodyText, caption, bubbleTexts } = text;
  const section = { heading, bodyText, narration: bodyText, sourcePages: [] };
  const panel = {
    caption,
    bubbles: bubbleTexts.map((text, index) => ({ speaker: index % 2 === 0 ? 'guide' : 'learner', text })),
    slideCaption: caption.slice(0, MAX_SLIDE_CAPTION_LENGTH),
    narration: caption,
    sceneDescription: 'The guide shows the learner a leaf.',
  };
  return {
    themeId,
    response: {
      languageTag,
      title,
      summary: bodyText,
      sections: Array.from({ length: SECTION_COUNT }, () => section),
      panels: Array.from({ length: SECTION_COUNT * PANELS_PER_SECTION }, (_, panelIndex) => ({
        ...panel,
        sectionIndex: Math.floor(panelIndex / PANELS_PER_SECTION),
      })),
    },
  };
}

function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, `${text} `);
}

export const MAXIMUM_TEXT_SEED = createStressSeed('pirates', {
  languageTag: 'en',
  title: repeatToLength(
    'Photosynthesis: How Green Plants Turn Sunlight, Water and Thin Air Into Our Food',
    MAX_TITLE_LENGTH,
  ),
  heading: repeatToLength(
    'The light-dependent reactions of the thylakoid membranes, and how they power the whole Calvin cycle.',
    MAX_HEADING_LENGTH,
  ),
  bodyText: repeatToLength(
    'Chlorophyll absorbs light, and that energy splits water. The Calvin cycle then builds sugar.',
    MAX_TEXT_LENGTH,
  ),
  caption: repeatToLength(
    'In the thylakoid membranes, chlorophyll absorbs mostly red and blue light. That energy splits water, releases oxygen and charges two carriers, ATP and NADPH, which then go on to fuel the Calvin cycle.',
    MAX_CAPTION_LENGTH,
  ),
  bubbleTexts: [
    'Mark me well, matey: every breath of oxygen a leaf lets loose comes from the water it split, and not from the carbon dioxide it took aboard.',
    'So the leaf keeps the hydrogen and the electrons, throws the oxygen over the side, and we have all been breathing its leftovers ever since?!',
    'Aye! Then an enzyme named rubisco grabs carbon dioxide in the stroma, and the Calvin cycle spends our ATP and NADPH to build it into sugars.',
  ].map((text) => repeatToLength(text, MAX_BUBBLE_LENGTH)),
});

export const JAPANESE_SEED = createStressSeed('anime', {
  languageTag: 'ja',
  title: '光合成のひみつ：葉っぱは小さな工場',
  heading: '葉に必要な三つのもの',
  bodyText:
    '植物は光のエネルギーを使って、水と二酸化炭素から糖を作ります。このはたらきを光合成といいます。そのとき、酸素が空気中に出されます。',
  caption: '緑の植物は、太陽の光を使って自分で栄養を作り出します。',
  bubbleTexts: ['光と水と二酸化炭素。この三つがそろえば、葉は糖を作れるのよ。', 'すごい！'],
});

export const ARABIC_SEED = createStressSeed('space', {
  languageTag: 'ar',
  title: 'سر البناء الضوئي في أوراق النبات',
  heading: 'ما الذي تحتاجه الورقة؟',
  bodyText:
    'تستخدم النباتات طاقة الضوء لصنع السكر من الماء وثاني أكسيد الكربون. تسمى هذه العملية البناء الضوئي. وينطلق الأكسجين إلى الهواء أثناءها.',
  caption: 'تصنع النباتات الخضراء غذاءها بنفسها، وكل شيء يبدأ بالضوء.',
  bubbleTexts: ['تحتاج الورقة إلى الضوء والماء وثاني أكسيد الكربون لتصنع السكر.', 'هذا مذهل!'],
});
