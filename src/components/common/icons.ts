// One import an icon: Metro would bundle the whole set from the package's index.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bell from 'lucide-react-native/icons/bell';
import Cake from 'lucide-react-native/icons/cake';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Flame from 'lucide-react-native/icons/flame';
import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Menu from 'lucide-react-native/icons/menu';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  back: ArrowLeft,
  bell: Bell,
  cake: Cake,
  calendar: CalendarDays,
  check: Check,
  clear: CircleCheck,
  close: X,
  cold: ThermometerSnowflake,
  delete: Trash,
  down: ArrowDown,
  edit: Pencil,
  expand: ChevronDown,
  fire: Flame,
  fog: CloudFog,
  hail: CloudHail,
  heat: ThermometerSun,
  history: RotateCcwClock,
  info: Info,
  locate: LocateFixed,
  map: MapIcon,
  menu: Menu,
  next: ChevronRight,
  offline: WifiOff,
  pause: Pause,
  pin: MapPin,
  play: Play,
  previous: ChevronLeft,
  rain: CloudRain,
  refresh: RefreshCw,
  saved: Star,
  search: Search,
  settings: Settings,
  snow: CloudSnow,
  snowflake: Snowflake,
  sparkles: Sparkles,
  sunrise: Sunrise,
  sunset: Sunset,
  thunder: CloudLightning,
  up: ArrowUp,
  warning: TriangleAlert,
  water: WavesHorizontal,
  weather: CloudSun,
  wind: Wind,
};

export type IconName = keyof typeof ICONS;
