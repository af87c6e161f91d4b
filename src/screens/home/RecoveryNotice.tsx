import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../app/ServicesContext';
import { Notice } from '../../components/Notice';
import { homeMessages } from '../../i18n/messages/homeMessages';
import { useMessages } from '../../i18n/useMessages';

/** Says what was kept and what was lost after the process died during a drive. */
export function RecoveryNotice(): ReactElement | null {
  const { navigation, recovery } = useServices();
  const messages = useMessages(homeMessages).recovery;
  const report = useStore(recovery.store, (state) => state.report);
  if (!report) return null;

  if (report.hasFailed) {
    return (
      <Notice
        icon={TriangleAlert}
        tone="caution"
        title={messages.failedTitle}
        message={messages.failedMessage}
        action={{ label: messages.failedAction, onPress: () => navigation.push({ name: 'storage' }) }}
        onDismiss={() => recovery.dismiss()}
      />
    );
  }

  const lostClipCount = report.clips.filter((clip) => clip.state === 'failed').length;
  const keptClipCount = report.clips.length - lostClipCount;
  const sentences = [
    report.tripIds.length > 0 && messages.getTripsKeptMessage(report.tripIds.length),
    keptClipCount > 0 && messages.getClipsKeptMessage(keptClipCount),
    lostClipCount > 0 && messages.getClipsLostMessage(lostClipCount),
  ];
  const tripId = report.clips.at(-1)?.tripId ?? report.tripIds.at(-1);

  function openTrip(id: string): void {
    recovery.dismiss();
    navigation.push({ name: 'tripDetail', tripId: id });
  }

  return (
    <Notice
      icon={RotateCcwClock}
      tone="caution"
      title={messages.title}
      message={sentences.filter(Boolean).join('\n')}
      action={tripId ? { label: messages.action, onPress: () => openTrip(tripId) } : undefined}
      onDismiss={() => recovery.dismiss()}
    />
  );
}
