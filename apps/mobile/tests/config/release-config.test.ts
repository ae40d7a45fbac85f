import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Evaluates the app config and its plugins as `expo prebuild` does, without writing files. */
function introspectConfig(apiUrl: string) {
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

describe('release configuration', () => {
  const config = JSON.parse(introspectConfig('https://api.example.com').stdout);
  const { android, ios } = config._internal.modResults;

  it.each(['', 'http://api.example.com'])('fails with EXPO_PUBLIC_API_URL=%j', (apiUrl) => {
    const { status, stderr } = introspectConfig(apiUrl);

    expect(status).toBe(1);
    expect(stderr).toContain(`EXPO_PUBLIC_API_URL=${apiUrl} must be the API's https:// URL`);
  });

  it('refers to icon files that exist', () => {
    const iconPaths: string[] = [config.icon, ...Object.values(config.android.adaptiveIcon)];

    expect(iconPaths.filter((iconPath) => !existsSync(path.join(PROJECT_ROOT, iconPath)))).toEqual([]);
  });

  it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])(
    'removes %s, which docs/privacy.md rules out, from the merged Android manifest',
    (permission) => {
      expect(android.manifest.manifest['uses-permission']).toContainEqual({
        $: { 'android:name': `android.permission.${permission}`, 'tools:node': 'remove' },
      });
    },
  );

  it('does not mirror its layout on Android', () => {
    expect(android.manifest.manifest.application[0].$['android:supportsRtl']).toBe('false');
  });

  it('declares no Android foreground service', () => {
    expect(JSON.stringify(android.manifest)).not.toContain('FOREGROUND_SERVICE');
  });

  it('asks for no iOS permission but those for photos', () => {
    const permissionKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(permissionKeys).toEqual(['NSPhotoLibraryUsageDescription', 'NSCameraUsageDescription']);
  });

  it('declares no iOS background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('raises the AsyncStorage limit on Android to 200 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  it.each(['fontScale', 'locale', 'keyboard'])(
    'keeps the Android activity after a change of %s',
    (changeName) => {
      const [activity] = android.manifest.manifest.application[0].activity;

      expect(activity.$['android:configChanges'].split('|')).toContain(changeName);
    },
  );
});
