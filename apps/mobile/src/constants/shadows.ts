import { FIXED_COLORS, type Colors } from './colors';

export const MODAL_SHADOW = '0px 16px 48px rgba(0, 0, 0, 0.28)';
export const SEGMENT_SHADOW = '0px 1px 4px rgba(0, 0, 0, 0.14)';

export function getHardShadow(offset: number): string {
  return `${offset}px ${offset}px 0px ${FIXED_COLORS.outline}`;
}

/** Returns the `boxShadow` under a cover or card that is `width` points wide. */
export function getGlowShadow(color: string, width: number): string {
  return `0px ${Math.round(0.06 * width)}px ${Math.round(0.26 * width)}px ${color}`;
}

export function getFloatingStyle(colors: Colors) {
  return {
    backgroundColor: colors.floatingFill,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    boxShadow: `0px 4px 16px ${colors.floatingShadow}`,
  };
}
