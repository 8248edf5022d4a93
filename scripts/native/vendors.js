import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const VENDOR_SDK =
  /firebase|crashlytics|mlkit|play-services|android\.gms|android\.play|installreferrer|billingclient|facebook\.android|fbsdk|googlemaps|googlesignin|onesignal|sentry|appsflyer|amplitude|mixpanel/i;
const DECLARES_DEPENDENCY = /^\s*(implementation|api|runtimeOnly|add|\w+\.dependency)\b/;

// expo-camera builds its scanner in unless this property is off.
const hasBarcodeScanner = (project) =>
  !readFileSync(path.join(project, 'android/gradle.properties'), 'utf8').includes('barcode-scanner-enabled=false');

export function checkVendors(project, { android, ios }) {
  const isLeftOut = (line) => line.includes('barcodeDependencyConfiguration') && !hasBarcodeScanner(project);
  return [path.join(project, 'android/app'), ...android, ...ios]
    .flatMap((folder) => readdirSync(folder).map((name) => path.join(folder, name)))
    .filter((file) => /(build\.gradle(\.kts)?|\.podspec)$/.test(file))
    .flatMap((file) =>
      readFileSync(file, 'utf8')
        .split('\n')
        .filter((line) => DECLARES_DEPENDENCY.test(line) && VENDOR_SDK.test(line) && !isLeftOut(line))
        .map((line) => `${file} brings in a vendor's SDK: ${line.trim()}`),
    );
}
