import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../app/ServicesContext';
import { Group } from '../../components/Group';
import { useObservableValue } from '../../components/useObservableValue';
import type { Language } from '../../devices/Speaker';
import { diagnosticsMessages } from '../../i18n/messages/diagnosticsMessages';
import { useMessages } from '../../i18n/useMessages';
import { Reading } from './Reading';

/** A phone can have dozens of English voices. */
const MAX_LISTED_VOICE_COUNT = 3;

function VoiceReading({ language }: { language: Language }): ReactElement {
  const { diagnostics, status } = useServices().devices;
  const messages = useMessages(diagnosticsMessages).phone;
  const isInForeground = useObservableValue(status.isInForeground);
  const [names, setNames] = useState<string[] | null>(null);
  useEffect(() => {
    // The user may return from installing a voice. A speech engine that fails has no usable voice.
    if (isInForeground) diagnostics.getVoiceNames(language).then(setNames, () => setNames([]));
  }, [diagnostics, language, isInForeground]);

  const isMissing = names?.length === 0;
  return (
    <Reading
      title={messages.voices[language]}
      subtitle={names?.slice(0, MAX_LISTED_VOICE_COUNT).join(', ') || undefined}
      value={isMissing ? messages.noVoice : names?.length.toString()}
      isAbnormal={isMissing}
    />
  );
}

export function PhoneReadings(): ReactElement {
  const { status } = useServices().devices;
  const messages = useMessages(diagnosticsMessages).phone;
  const thermalState = useObservableValue(status.thermalState);
  const isInCall = useObservableValue(status.isInCall);
  return (
    <Group title={messages.title}>
      <Reading
        title={messages.thermalState}
        value={messages.thermalStates[thermalState]}
        isAbnormal={thermalState === 'serious' || thermalState === 'critical'}
      />
      <Reading title={messages.call} value={isInCall ? messages.inCall : messages.noCall} />
      <VoiceReading language="ja" />
      <VoiceReading language="en" />
    </Group>
  );
}
