export const DURATIONS_MS = {
  press: 100,
  reducedMotion: 150,
  scrim: 180,
  cardExit: 220,
  fade: 250,
  cardFlip: 320,
  /** Longer than the interval of a slow double tap. */
  controlsEnter: 600,
} as const;

/** With Reduce Motion on, Reanimated completes a spring immediately. */
export const SPRING_CONFIG = { damping: 22, stiffness: 280, mass: 0.7 } as const;
