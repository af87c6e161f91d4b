import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Moon from 'lucide-react-native/icons/moon';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Zap from 'lucide-react-native/icons/zap';
import type { DriveNotice } from '../../drive/DriveState';
import type { DisplayedAlert } from '../../i18n/messages/driveMessages';

export interface BannerAppearance {
  icon: LucideIcon;
  /** A `quiet` one is a chip, for a limit that can last the whole drive. */
  tone: 'danger' | 'caution' | 'good' | 'quiet';
}

export const ALERT_APPEARANCES: Record<DisplayedAlert, BannerAppearance> = {
  collision: { icon: OctagonAlert, tone: 'danger' },
  closeFollow: { icon: TriangleAlert, tone: 'danger' },
  impact: { icon: Zap, tone: 'danger' },
  leadDeparture: { icon: ChevronsUp, tone: 'good' },
  clipSaved: { icon: CircleCheck, tone: 'good' },
  clipPartial: { icon: TriangleAlert, tone: 'caution' },
  clipFailed: { icon: TriangleAlert, tone: 'caution' },
  clipRefusedLowStorage: { icon: HardDrive, tone: 'caution' },
  clipRefusedNoCamera: { icon: VideoOff, tone: 'caution' },
  lowStorage: { icon: HardDrive, tone: 'caution' },
};

export const NOTICE_APPEARANCES: Record<DriveNotice, BannerAppearance> = {
  call: { icon: Phone, tone: 'caution' },
  background: { icon: CirclePause, tone: 'caution' },
  heat: { icon: Thermometer, tone: 'caution' },
  cameraTaken: { icon: VideoOff, tone: 'caution' },
  writeFailed: { icon: HardDrive, tone: 'caution' },
  recorderStalled: { icon: TriangleAlert, tone: 'caution' },
  framesStalled: { icon: TriangleAlert, tone: 'caution' },
  mountMoved: { icon: Smartphone, tone: 'caution' },
  motionStalled: { icon: TriangleAlert, tone: 'caution' },
  cameraNotPermitted: { icon: VideoOff, tone: 'caution' },
  detectorUnavailable: { icon: BellOff, tone: 'quiet' },
  blocked: { icon: EyeOff, tone: 'caution' },
  alertsOff: { icon: BellOff, tone: 'quiet' },
  speedUnknown: { icon: BellOff, tone: 'quiet' },
  dark: { icon: Moon, tone: 'quiet' },
  speechFailed: { icon: VolumeX, tone: 'quiet' },
};
