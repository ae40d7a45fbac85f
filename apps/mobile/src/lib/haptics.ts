import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

type HapticEffect = 'selection' | 'light' | 'medium' | 'success' | 'error';

/** `Confirm` and `Reject` fail below this Android API level. */
const MIN_OUTCOME_API_LEVEL = 30;

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function getAndroidEffect(effect: HapticEffect, apiLevel: number): Haptics.AndroidHaptics {
  const { Clock_Tick, Context_Click, Long_Press, Confirm, Reject } = Haptics.AndroidHaptics;
  const hasOutcomeEffects = apiLevel >= MIN_OUTCOME_API_LEVEL;
  return {
    selection: Clock_Tick,
    light: Context_Click,
    medium: Long_Press,
    success: hasOutcomeEffects ? Confirm : Context_Click,
    error: hasOutcomeEffects ? Reject : Long_Press,
  }[effect];
}

export function playHaptic(effect: HapticEffect): void {
  // On Android, the iOS calls run the vibration motor and ignore the phone's touch feedback setting.
  if (Platform.OS === 'android')
    void Haptics.performAndroidHapticsAsync(getAndroidEffect(effect, Platform.Version));
  else void IOS_EFFECTS[effect]();
}
