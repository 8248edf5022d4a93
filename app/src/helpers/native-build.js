import Constants from 'expo-constants';

const { android, ios } = Constants.expoConfig ?? {};

/** Metro gives Bugsnag this in place of expo-application, which would link Google Play's install referrer. */
export const nativeBuildVersion = android?.versionCode?.toString() ?? ios?.buildNumber;
