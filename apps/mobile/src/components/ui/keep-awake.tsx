import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted. */
export function KeepAwake() {
  // Deactivation rejects on Android once the activity is destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
