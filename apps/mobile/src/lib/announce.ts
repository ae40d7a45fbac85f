import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through VoiceOver or TalkBack. Does nothing when no screen reader is on. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
