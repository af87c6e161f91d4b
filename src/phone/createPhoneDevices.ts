import { getLocales } from 'expo-localization';
import type { Devices } from '../devices/Devices';
import type { Language } from '../devices/Speaker';
import { PhoneSpeaker } from './audio/PhoneSpeaker';
import { getVoiceNames } from './audio/voices';
import { PhoneCamera } from './camera/PhoneCamera';
import { createExternalApps } from './createExternalApps';
import { createSystemStatus } from './createSystemStatus';
import { ErrorLog } from './ErrorLog';
import { phoneClock } from './phoneClock';
import { PhoneDisplay } from './PhoneDisplay';
import { phonePermissions } from './phonePermissions';
import { createLocationProvider } from './sensors/createLocationProvider';
import { phoneMotionSensor } from './sensors/phoneMotionSensor';
import { createKeyValueStore } from './storage/createKeyValueStore';
import { createPrivateDirectories } from './storage/createPrivateDirectories';
import { PhoneFileStore } from './storage/PhoneFileStore';
import { createNativeViews } from './views/createNativeViews';

/** The first of the user's preferred languages that the app has, which is how both systems pick its name. */
function getLanguage(): Language {
  const locale = getLocales().find(({ languageCode }) => languageCode === 'ja' || languageCode === 'en');
  return locale?.languageCode === 'ja' ? 'ja' : 'en';
}

export function createPhoneDevices(): Devices {
  const errorLog = new ErrorLog();
  const directories = createPrivateDirectories();
  const files = new PhoneFileStore(directories.files);
  const camera = new PhoneCamera(files, errorLog);
  return {
    // When the language changes, Android recreates the activity and keeps the JavaScript runtime.
    get language() {
      return getLanguage();
    },
    clock: phoneClock,
    camera,
    motion: phoneMotionSensor,
    location: createLocationProvider(errorLog),
    speaker: new PhoneSpeaker(errorLog),
    display: new PhoneDisplay(phoneMotionSensor, errorLog),
    status: createSystemStatus(errorLog),
    files,
    keyValues: createKeyValueStore(directories.records),
    permissions: phonePermissions,
    externalApps: createExternalApps(files),
    views: createNativeViews(camera.previewStore, files, errorLog),
    diagnostics: {
      subscribeToDetector: (listener) => camera.subscribeToDetector(listener),
      getVoiceNames: (language) => getVoiceNames(language),
      getRecentErrors: () => errorLog.getEntries(),
    },
  };
}
