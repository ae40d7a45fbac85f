import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { type LessonTarget, lessonTargetSchema } from '@/data/lessons/lesson-target';

import type { LessonMode } from './mode-switcher';

const EMPTY_TARGET: Record<keyof LessonTarget, undefined> = {
  sectionId: undefined,
  panelIndex: undefined,
  anchor: undefined,
};

interface LessonNavigation {
  setParams: (params: LessonTarget & { mode?: LessonMode; query?: string }) => void;
  addListener: (event: 'blur', listener: () => void) => () => void;
}

function serializeLink(mode: LessonMode, { sectionId, panelIndex, anchor }: LessonTarget): string {
  return [mode, sectionId, panelIndex, anchor].join();
}

/**
 * The route's parameters hold the mode and its target, so that other screens can link to any part of the lesson.
 * `link.count` grows with each link that is opened, even the same one.
 */
export function useLessonLink() {
  const navigation = useNavigation<LessonNavigation>();
  const params = useLocalSearchParams();
  const mode: LessonMode = params.mode === 'summary' || params.mode === 'transcript' ? params.mode : 'comic';
  const target = lessonTargetSchema.parse(params);
  const serializedLink = serializeLink(mode, target);
  const hasTarget = serializedLink !== serializeLink(mode, EMPTY_TARGET);

  const [link, setLink] = useState({ mode, target, count: 0 });
  const [previousSerializedLink, setPreviousSerializedLink] = useState(serializedLink);
  if (serializedLink !== previousSerializedLink) {
    setPreviousSerializedLink(serializedLink);
    if (hasTarget || mode !== link.mode) setLink({ mode, target, count: link.count + 1 });
  }

  // The router reports no change for equal parameters, so they are cleared before another screen can repeat them.
  useEffect(() => {
    if (!hasTarget) return;
    return navigation.addListener('blur', () => navigation.setParams(EMPTY_TARGET));
  }, [hasTarget, navigation]);

  function openMode(nextMode: LessonMode, nextTarget: LessonTarget = {}): void {
    if (serializeLink(nextMode, nextTarget) === serializedLink) setLink({ ...link, count: link.count + 1 });
    else navigation.setParams({ mode: nextMode, query: undefined, ...EMPTY_TARGET, ...nextTarget });
  }

  return { link, openMode };
}
