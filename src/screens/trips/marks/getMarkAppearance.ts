import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Gauge from 'lucide-react-native/icons/gauge';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Zap from 'lucide-react-native/icons/zap';
import type { ColorToken } from '../../../theme/colors';
import type { TripMark } from './TripMark';

interface MarkAppearance {
  icon: LucideIcon;
  discColor: ColorToken;
  iconColor: ColorToken;
  /** For dots and lines, which have no icon to give them contrast. */
  lineColor: ColorToken;
}

const CAUTION = { discColor: 'cautionFill', iconColor: 'onCaution', lineColor: 'cautionMark' } as const;
const DANGER = { discColor: 'dangerFill', iconColor: 'onDanger', lineColor: 'danger' } as const;
const NEUTRAL = { discColor: 'text', iconColor: 'surface', lineColor: 'text' } as const;
const MUTED = { discColor: 'fill', iconColor: 'textSecondary', lineColor: 'outline' } as const;

const APPEARANCES = {
  hardAccel: { ...CAUTION, icon: ChevronsUp },
  hardBrake: { ...CAUTION, icon: ChevronsDown },
  sharpTurn: { ...CAUTION, icon: CornerUpRight },
  closeFollow: { ...CAUTION, icon: CarFront },
  speeding: { ...CAUTION, icon: Gauge },
  impact: { ...DANGER, icon: Zap },
  minorImpact: { ...NEUTRAL, icon: Zap },
  manual: { ...NEUTRAL, icon: Video },
  call: { ...MUTED, icon: Phone },
  background: { ...MUTED, icon: Smartphone },
  cameraTaken: { ...MUTED, icon: VideoOff },
  heat: { ...MUTED, icon: Thermometer },
};

export function getMarkAppearance(mark: TripMark): MarkAppearance {
  if (mark.type === 'event') return APPEARANCES[mark.event.type];
  return APPEARANCES[mark.type === 'clip' ? mark.clip.cause : mark.interruption.reason];
}
