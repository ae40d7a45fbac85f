import type { Size } from '@/lib/geometry';

import { type Markup, markup } from './markup';
import type { Graphic } from './svg-elements';

export const CHARACTER_IMAGE_NAMES = ['guideAvatar', 'learnerAvatar', 'guideExplaining'] as const;

type CharacterImageName = (typeof CHARACTER_IMAGE_NAMES)[number];

export interface CharacterImage {
  name: CharacterImageName;
  /** Of a WebP file. */
  base64: string;
}

/** Embeds each image once, however often the pages show it. */
export function defineCharacterImages(images: CharacterImage[]): Markup {
  const symbols = images.map(
    ({ name, base64 }) => markup`<symbol id="${name}">
      <image href="data:image/webp;base64,${base64}" width="100%" height="100%"/>
    </symbol>`,
  );
  return markup`<svg width="0" height="0" style="position: absolute">
    <clipPath id="circle" clipPathUnits="objectBoundingBox"><circle cx="0.5" cy="0.5" r="0.5"/></clipPath>
    ${symbols}
  </svg>`;
}

export function renderCharacterImage(name: CharacterImageName, { width, height }: Size): Graphic {
  return { width, height, elements: markup`<use href="#${name}" width="${width}" height="${height}"/>` };
}
