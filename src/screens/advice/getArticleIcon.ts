import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Baby from 'lucide-react-native/icons/baby';
import Ban from 'lucide-react-native/icons/ban';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bed from 'lucide-react-native/icons/bed';
import Cable from 'lucide-react-native/icons/cable';
import CarFront from 'lucide-react-native/icons/car-front';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import Coffee from 'lucide-react-native/icons/coffee';
import Cog from 'lucide-react-native/icons/cog';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Ear from 'lucide-react-native/icons/ear';
import Fan from 'lucide-react-native/icons/fan';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Hammer from 'lucide-react-native/icons/hammer';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import KeySquare from 'lucide-react-native/icons/key-square';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Link from 'lucide-react-native/icons/link';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mountain from 'lucide-react-native/icons/mountain';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Package from 'lucide-react-native/icons/package';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SprayCan from 'lucide-react-native/icons/spray-can';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Vibrate from 'lucide-react-native/icons/vibrate';
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up';
import Wind from 'lucide-react-native/icons/wind';
import WineOff from 'lucide-react-native/icons/wine-off';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { AdviceArticle } from '../../content/advice/AdviceArticle';

const ICONS: Record<string, LucideIcon> = {
  activity: Activity,
  'arrow-down-to-line': ArrowDownToLine,
  baby: Baby,
  ban: Ban,
  'battery-charging': BatteryCharging,
  'battery-full': BatteryFull,
  'battery-low': BatteryLow,
  'battery-warning': BatteryWarning,
  bed: Bed,
  cable: Cable,
  'car-front': CarFront,
  'chevrons-up': ChevronsUp,
  'circle-alert': CircleAlert,
  'circle-dot-dashed': CircleDotDashed,
  'circle-gauge': CircleGauge,
  'cloud-fog': CloudFog,
  'cloud-rain': CloudRain,
  'cloud-snow': CloudSnow,
  coffee: Coffee,
  cog: Cog,
  droplet: Droplet,
  droplets: Droplets,
  ear: Ear,
  fan: Fan,
  'file-text': FileText,
  flame: Flame,
  'flame-kindling': FlameKindling,
  fuel: Fuel,
  gauge: Gauge,
  hammer: Hammer,
  'heart-pulse': HeartPulse,
  'key-round': KeyRound,
  'key-square': KeySquare,
  'life-buoy': LifeBuoy,
  link: Link,
  'lock-keyhole': LockKeyhole,
  mountain: Mountain,
  'move-horizontal': MoveHorizontal,
  'octagon-alert': OctagonAlert,
  package: Package,
  'paw-print': PawPrint,
  'plug-zap': PlugZap,
  power: Power,
  'power-off': PowerOff,
  'refresh-cw': RefreshCw,
  'search-x': SearchX,
  'shield-alert': ShieldAlert,
  'ship-wheel': ShipWheel,
  signpost: Signpost,
  siren: Siren,
  snowflake: Snowflake,
  'spray-can': SprayCan,
  'square-parking': SquareParking,
  stethoscope: Stethoscope,
  thermometer: Thermometer,
  'thermometer-snowflake': ThermometerSnowflake,
  'thermometer-sun': ThermometerSun,
  ticket: Ticket,
  'train-front': TrainFront,
  'triangle-alert': TriangleAlert,
  truck: Truck,
  'undo-2': Undo2,
  vibrate: Vibrate,
  'waves-arrow-up': WavesArrowUp,
  wind: Wind,
  'wine-off': WineOff,
  wrench: Wrench,
  zap: Zap,
};

export function getArticleIcon(article: AdviceArticle): LucideIcon {
  const icon = ICONS[article.icon];
  if (!icon) throw new Error(`Article "${article.id}" names the icon "${article.icon}", which ICONS lacks.`);
  return icon;
}
