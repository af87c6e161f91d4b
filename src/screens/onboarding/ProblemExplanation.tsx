import type { LucideIcon } from 'lucide-react-native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Thermometer from 'lucide-react-native/icons/thermometer';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useState } from 'react';
import { useServices } from '../../app/ServicesContext';
import { EmptyState } from '../../components/EmptyState';
import { InlineError } from '../../components/InlineError';
import { permissionMessages } from '../../i18n/messages/permissionMessages';
import { useMessages } from '../../i18n/useMessages';
import type { PermissionProblem } from '../../navigation/Route';
import { useProblemRecheck } from './useProblemRecheck';

type Remedy = 'app' | 'locationServices' | 'storage' | null;

const PROBLEMS: Record<PermissionProblem, { icon: LucideIcon; remedy: Remedy }> = {
  locationDenied: { icon: LocateOff, remedy: 'app' },
  locationApproximate: { icon: Locate, remedy: 'app' },
  locationOff: { icon: LocateOff, remedy: 'locationServices' },
  noGpsHardware: { icon: Smartphone, remedy: null },
  cameraDenied: { icon: VideoOff, remedy: 'app' },
  tooHot: { icon: Thermometer, remedy: null },
  storageFailed: { icon: HardDrive, remedy: 'storage' },
};

interface ProblemExplanationProps {
  initialProblem: PermissionProblem;
  onResolved(): void;
}

export function ProblemExplanation({ initialProblem, onResolved }: ProblemExplanationProps): ReactElement {
  const { devices, navigation } = useServices();
  const messages = useMessages(permissionMessages);
  const problem = useProblemRecheck(initialProblem, onResolved);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const { icon, remedy } = PROBLEMS[problem];

  function applyRemedy(page: NonNullable<Remedy>): void {
    if (page === 'storage') return navigation.replace({ name: 'storage' });
    setHasOpenFailed(false);
    devices.permissions.openSettings(page).catch(() => setHasOpenFailed(true));
  }

  const label = remedy === 'storage' ? messages.manageStorage : messages.openSettings;
  return (
    <>
      <EmptyState
        icon={icon}
        {...messages.problems[problem]}
        action={remedy ? { label, onPress: () => applyRemedy(remedy) } : undefined}
      />
      {hasOpenFailed && <InlineError message={messages.settingsFailed} />}
    </>
  );
}
