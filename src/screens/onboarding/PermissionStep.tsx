import { type ReactElement, useState } from 'react';
import { useServices } from '../../app/ServicesContext';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { PermissionName } from '../../devices/Permissions';
import { commonMessages } from '../../i18n/messages/commonMessages';
import { useMessages } from '../../i18n/useMessages';
import type { PermissionProblem } from '../../navigation/Route';
import { findPermissionProblem } from './findPermissionProblem';
import { PermissionRequest } from './PermissionRequest';
import { ProblemExplanation } from './ProblemExplanation';

interface PermissionStepProps {
  name: PermissionName;
  onFinished(): void;
}

/** Asks for one permission, and explains the consequence when it is refused. */
export function PermissionStep({ name, onFinished }: PermissionStepProps): ReactElement {
  const { devices } = useServices();
  const messages = useMessages(commonMessages);
  const [status, setStatus] = useState<'idle' | 'requesting' | 'failed'>('idle');
  const [problem, setProblem] = useState<PermissionProblem | null>(null);

  async function requestPermission(): Promise<void> {
    setStatus('requesting');
    try {
      await devices.permissions.request(name);
      const foundProblem = await findPermissionProblem(name, devices);
      if (foundProblem) setProblem(foundProblem);
      else onFinished();
    } catch {
      setStatus('failed');
    }
  }

  if (!problem) {
    return (
      <PermissionRequest name={name} status={status} onRequest={requestPermission} onSkip={onFinished} />
    );
  }
  return (
    <Screen
      background="surface"
      footer={<Button variant="secondary" label={messages.notNow} onPress={onFinished} />}
    >
      <ProblemExplanation initialProblem={problem} onResolved={onFinished} />
    </Screen>
  );
}
