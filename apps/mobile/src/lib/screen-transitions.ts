import type { NativeStackNavigationOptions } from 'expo-router';

import { DURATIONS_MS } from '@/constants/motion';

const FADE_TRANSITION = { animation: 'fade', animationDuration: DURATIONS_MS.reducedMotion } as const;

/**
 * These screens keep the `card` presentation. iOS shows a `modal` above the root view, where it
 * would cover toasts, and presents every screen that is pushed after it as another modal.
 */
const SLIDE_UP_TRANSITION = {
  animation: 'slide_from_bottom',
  animationDuration: 350,
  // From iOS 26 a horizontal swipe anywhere goes back, which conflicts with swiping slides and cards.
  fullScreenGestureEnabled: false,
} as const;

export const TRANSITIONS_BY_ROUTE_NAME: Record<string, NativeStackNavigationOptions> = {
  search: FADE_TRANSITION,
  import: SLIDE_UP_TRANSITION,
  review: SLIDE_UP_TRANSITION,
  'course/[courseId]/practice': SLIDE_UP_TRANSITION,
  'lesson/[lessonId]/generating': SLIDE_UP_TRANSITION,
  'lesson/[lessonId]/slideshow': SLIDE_UP_TRANSITION,
  'lesson/[lessonId]/audio': SLIDE_UP_TRANSITION,
  'lesson/[lessonId]/flashcards': SLIDE_UP_TRANSITION,
};

export function getScreenTransition(
  routeName: string,
  isMotionReduced: boolean,
): NativeStackNavigationOptions {
  return { ...TRANSITIONS_BY_ROUTE_NAME[routeName], ...(isMotionReduced && FADE_TRANSITION) };
}
