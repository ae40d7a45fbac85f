import { observable } from '@legendapp/state';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import pLimit from 'p-limit';
import { z } from 'zod';

import { DEFAULT_THEME } from '@/constants/themes';
import { AppError, type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import { createLoadTracker } from '@/data/storage/load-tracker';
import type { Storage } from '@/data/storage/storage';
import { clampValue } from '@/lib/geometry';

export const SPEECH_RATES = [0.75, 1, 1.25, 1.5] as const;
export const MIN_AUTOPLAY_SECONDS = 2;
export const MAX_AUTOPLAY_SECONDS = 30;

const SETTINGS_KEY = 'settings';
const DEFAULT_REMINDER_MINUTE_OF_DAY = 19 * minutesInHour;

const settingsSchema = z.object({
  defaultThemeId: z.string(),
  /** The chosen voice of each language, newest first. */
  voiceIds: z.array(z.string()),
  speechRate: z.literal(SPEECH_RATES),
  autoplaySeconds: z.int().min(MIN_AUTOPLAY_SECONDS).max(MAX_AUTOPLAY_SECONDS),
  isSampleShelfHidden: z.boolean(),
  lastBackupAt: z.iso.datetime().nullable(),
  /** The reminder also needs the phone's permission. */
  isReminderEnabled: z.boolean(),
  /** Local time, in minutes after midnight. */
  reminderMinuteOfDay: z.int().min(0).lt(minutesInDay),
});

function upgradeSettingsToV2(value: unknown): unknown {
  const settings = z.looseObject({ voiceId: z.string().nullable() }).parse(value);
  return {
    ...settings,
    isSampleShelfHidden: false,
    lastBackupAt: null,
    isReminderEnabled: false,
    reminderMinuteOfDay: DEFAULT_REMINDER_MINUTE_OF_DAY,
    voiceIds: settings.voiceId === null ? [] : [settings.voiceId],
  };
}

export const SETTINGS_FORMAT = { schema: settingsSchema, upgrades: [upgradeSettingsToV2] };

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  defaultThemeId: DEFAULT_THEME.id,
  voiceIds: [],
  speechRate: 1,
  autoplaySeconds: 6,
  isSampleShelfHidden: false,
  lastBackupAt: null,
  isReminderEnabled: false,
  reminderMinuteOfDay: DEFAULT_REMINDER_MINUTE_OF_DAY,
};

export function createSettingsStore(storage: Storage) {
  const settings$ = observable({ ...DEFAULT_SETTINGS });
  /** Launch read a corrupt field as its default, and the learner has not confirmed that yet. */
  const wasReset$ = observable(false);
  /** Why the stored value could not be read, which leaves the defaults in `settings$`. */
  const loadErrorCode$ = observable<AppErrorCode | null>(null);
  const runExclusive = pLimit(1);

  const { loadStatus$, loadData: loadSettings } = createLoadTracker(async () => {
    try {
      const { value, isCorrupt } = await storage.readFields(SETTINGS_KEY, SETTINGS_FORMAT, DEFAULT_SETTINGS);
      settings$.set({ ...value });
      wasReset$.set(isCorrupt);
      loadErrorCode$.set(null);
    } catch (error) {
      loadErrorCode$.set(getErrorCode(error));
      throw error;
    }
  });

  /** Repeats a failed read, so that the defaults shown meanwhile are never taken for the stored value. */
  async function requireSettings(): Promise<Settings> {
    await loadSettings();
    const errorCode = loadErrorCode$.peek();
    if (errorCode) throw new AppError(errorCode, `failed to load key=${SETTINGS_KEY}`);
    return { ...settings$.peek() };
  }

  function applyChanges(getChanges: (storedSettings: Settings) => Partial<Settings>): Promise<void> {
    return runExclusive(async () => {
      const storedSettings = await requireSettings();
      const settings = { ...storedSettings, ...getChanges(storedSettings) };
      await storage.writeValue(SETTINGS_KEY, SETTINGS_FORMAT, settings);
      settings$.set(settings);
    });
  }

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    return applyChanges(() => changes);
  }

  /** Replaces the corrupt value. If that fails, the next launch reports it again. */
  async function confirmReset(): Promise<void> {
    wasReset$.set(false);
    await Promise.allSettled([updateSettings({})]);
  }

  /** Relative to the stored value, so that a call made while another is being written still counts. */
  function adjustAutoplaySeconds(deltaSeconds: number): Promise<void> {
    return applyChanges(({ autoplaySeconds }) => ({
      autoplaySeconds: clampValue(autoplaySeconds + deltaSeconds, MIN_AUTOPLAY_SECONDS, MAX_AUTOPLAY_SECONDS),
    }));
  }

  /** Wraps around midnight. */
  function adjustReminderTime(deltaMinutes: number): Promise<void> {
    return applyChanges(({ reminderMinuteOfDay }) => ({
      reminderMinuteOfDay: (reminderMinuteOfDay + deltaMinutes + minutesInDay) % minutesInDay,
    }));
  }

  /** Replaces the choice among `languageVoiceIds`, the voices of one language. `null` removes it. */
  function saveVoice(voiceId: string | null, languageVoiceIds: string[]): Promise<void> {
    return applyChanges(({ voiceIds }) => {
      const otherVoiceIds = voiceIds.filter((id) => !languageVoiceIds.includes(id));
      return { voiceIds: voiceId === null ? otherVoiceIds : [voiceId, ...otherVoiceIds] };
    });
  }

  return {
    settings$,
    wasReset$,
    loadStatus$,
    loadErrorCode$,
    loadSettings,
    requireSettings,
    updateSettings,
    confirmReset,
    adjustAutoplaySeconds,
    adjustReminderTime,
    saveVoice,
  };
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;
