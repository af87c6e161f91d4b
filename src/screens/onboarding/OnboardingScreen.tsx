import { type ReactElement, useState } from 'react';
import { useServices } from '../../app/ServicesContext';
import type { PermissionName } from '../../devices/Permissions';
import { useIsScreenActive } from '../../navigation/ScreenContext';
import { useAndroidBack } from '../../navigation/useAndroidBack';
import { PERMISSION_ORDER } from './PermissionRequest';
import { PermissionStep } from './PermissionStep';
import { SafetyStep } from './SafetyStep';

type Step = 'safety' | PermissionName;

const STEPS: Step[] = ['safety', ...PERMISSION_ORDER];

/** The first launch: the Safety notice, then each permission in turn. */
export function OnboardingScreen({ onFinished }: { onFinished(): void }): ReactElement {
  const { locationMonitor } = useServices();
  const isActive = useIsScreenActive();
  const [step, setStep] = useState<Step>('safety');
  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  const nextStep = STEPS[STEPS.indexOf(step) + 1];
  useAndroidBack(isActive && previousStep ? () => setStep(previousStep) : null);

  function finishStep(): void {
    if (nextStep) return setStep(nextStep);
    void locationMonitor.refresh();
    onFinished();
  }

  if (step === 'safety') return <SafetyStep onAccepted={finishStep} />;
  return <PermissionStep key={step} name={step} onFinished={finishStep} />;
}
