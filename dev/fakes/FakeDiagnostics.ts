import type { DetectorReport, Diagnostics } from '../../src/devices/Diagnostics';
import type { Language } from '../../src/devices/Speaker';
import type { Unsubscribe } from '../../src/devices/Subscription';
import { FakeStream } from './FakeStream';

export class FakeDiagnostics implements Diagnostics {
  readonly detectorReports = new FakeStream<DetectorReport>();
  voiceNames: Record<Language, string[]> = {
    en: ['Simulated English voice'],
    ja: ['Simulated Japanese voice'],
  };
  recentErrors: string[] = [];

  subscribeToDetector(listener: (report: DetectorReport) => void): Unsubscribe {
    return this.detectorReports.subscribe(listener);
  }

  async getVoiceNames(language: Language): Promise<string[]> {
    return this.voiceNames[language];
  }

  getRecentErrors(): string[] {
    return this.recentErrors;
  }
}
