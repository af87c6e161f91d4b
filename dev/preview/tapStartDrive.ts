import type { Language } from '../../src/devices/Speaker';
import { commonMessages } from '../../src/i18n/messages/commonMessages';

const POLL_INTERVAL_MS = 100;

/** Starts a drive as a user does, so the app needs no entry point for the preview. */
export async function tapStartDrive(language: Language): Promise<void> {
  const label = commonMessages[language].startDrive;
  for (;;) {
    const buttons = Array.from(document.querySelectorAll<HTMLElement>('[role="button"]'));
    const button = buttons.find(({ textContent }) => textContent?.startsWith(label));
    if (button) return button.click();
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
