import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ANDROID_WANTED = {
  'the network': ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'],
  'a pin, while the app is open': ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
  'photos, voice notes and calls': ['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'BLUETOOTH', 'WAKE_LOCK'],
  'a call that goes on in the background': ['FOREGROUND_SERVICE_MICROPHONE'],
  'starting a chat': ['READ_CONTACTS'],
  'alerts and reminders': ['POST_NOTIFICATIONS', 'VIBRATE', 'RECEIVE_BOOT_COMPLETED'],
  'the opt-in "Stay reachable"': ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE'],
};

const IOS_WANTED = ['Camera', 'Contacts', 'LocationWhenInUse', 'Microphone', 'PhotoLibrary'];

const unwanted = (platform, asked, wanted) =>
  asked.filter((name) => !wanted.includes(name)).map((name) => `${platform} asks for ${name}, which is not wanted.`);

function permissionsIn(folder) {
  const manifest = path.join(folder, 'src/main/AndroidManifest.xml');
  const tags = (existsSync(manifest) && readFileSync(manifest, 'utf8').match(/<uses-permission\b[^>]*>/g)) || [];
  return tags.map((tag) => ({
    name: /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1],
    isRemoved: tag.includes('tools:node="remove"'),
  }));
}

/** Gradle merges the libraries' manifests into the app's, less what the app's removes. */
export function checkAndroidPermissions(project, libraries) {
  const own = permissionsIn(path.join(project, 'android/app'));
  if (own.length === 0) return ['No Android manifest was generated.'];
  const asked = new Set([...own, ...libraries.flatMap(permissionsIn)].map(({ name }) => name));
  for (const { name, isRemoved } of own) if (isRemoved) asked.delete(name);
  return unwanted('Android', [...asked], Object.values(ANDROID_WANTED).flat());
}

export function checkIosPermissions(project) {
  const ios = path.join(project, 'ios');
  const read = (ending) =>
    readFileSync(
      path.join(
        ios,
        readdirSync(ios, { recursive: true }).find((file) => file.endsWith(ending)),
      ),
      'utf8',
    );
  const asked = [...read('/Info.plist').matchAll(/<key>NS(\w+)UsageDescription/g)].map(([, name]) => name);
  const push = read('.entitlements').includes('aps-environment') ? ["Apple's push service"] : [];
  return unwanted('iOS', [...asked, ...push], IOS_WANTED);
}
