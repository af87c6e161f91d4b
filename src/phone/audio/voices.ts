import Speech, { type VoiceProps } from '@mhpdev/react-native-speech';
import type { Language } from '../../devices/Speaker';

/** Some Android engines name languages by their three-letter codes. */
const LANGUAGE_TAG_PATTERNS: Record<Language, RegExp> = { en: /^eng?\b/i, ja: /^(ja|jpn)\b/i };

function filterVoices(voices: VoiceProps[], language: Language): VoiceProps[] {
  return voices.filter((voice) => LANGUAGE_TAG_PATTERNS[language].test(voice.language));
}

export async function getVoiceNames(language: Language): Promise<string[]> {
  return filterVoices(await Speech.getAvailableVoices(), language).map((voice) => voice.name);
}

/** False for an engine that lists no voices at all, because such an engine may still speak. */
export async function isVoiceMissing(language: Language): Promise<boolean> {
  const voices = await Speech.getAvailableVoices();
  return voices.length > 0 && filterVoices(voices, language).length === 0;
}
