import { getTextDirection } from '@/lib/text';

import { type Markup, markup } from './markup';

/** `dir="auto"` would lay out Arabic that starts with "DNA" from left to right. */
export function renderDirection(text: string, languageTag: string): Markup {
  return markup`dir="${getTextDirection(text, languageTag)}"`;
}

export function renderTextParagraph(text: string, languageTag: string): Markup {
  return markup`<p ${renderDirection(text, languageTag)}>${text}</p>`;
}

/**
 * A heading over `items`, none of which is split across pages; nothing if there are no items.
 * WebKit ignores `break-after: avoid`, so the heading shares an unbreakable section with the first item.
 */
export function renderPart(heading: Markup, [firstItem, ...otherItems]: Markup[]): Markup | null {
  if (!firstItem) return null;
  return markup`<section>${heading}${firstItem}</section>${otherItems.map((item) => markup`<section>${item}</section>`)}`;
}
