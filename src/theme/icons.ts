import arrowUp from 'lucide-react-native/icons/arrow-up';
import award from 'lucide-react-native/icons/award';
import batteryWarning from 'lucide-react-native/icons/battery-warning';
import bell from 'lucide-react-native/icons/bell';
import bellOff from 'lucide-react-native/icons/bell-off';
import bellRing from 'lucide-react-native/icons/bell-ring';
import braces from 'lucide-react-native/icons/braces';
import calendar from 'lucide-react-native/icons/calendar';
import calendarCheck from 'lucide-react-native/icons/calendar-check';
import calendarDays from 'lucide-react-native/icons/calendar-days';
import calendarX from 'lucide-react-native/icons/calendar-x';
import camera from 'lucide-react-native/icons/camera';
import chartLine from 'lucide-react-native/icons/chart-line';
import check from 'lucide-react-native/icons/check';
import chevronDown from 'lucide-react-native/icons/chevron-down';
import chevronLeft from 'lucide-react-native/icons/chevron-left';
import chevronRight from 'lucide-react-native/icons/chevron-right';
import circleAlert from 'lucide-react-native/icons/circle-alert';
import clock from 'lucide-react-native/icons/clock';
import cloudCheck from 'lucide-react-native/icons/cloud-check';
import cloudOff from 'lucide-react-native/icons/cloud-off';
import cloudUpload from 'lucide-react-native/icons/cloud-upload';
import coffee from 'lucide-react-native/icons/coffee';
import copy from 'lucide-react-native/icons/copy';
import crop from 'lucide-react-native/icons/crop';
import database from 'lucide-react-native/icons/database';
import download from 'lucide-react-native/icons/download';
import eyeOff from 'lucide-react-native/icons/eye-off';
import filePen from 'lucide-react-native/icons/file-pen';
import flag from 'lucide-react-native/icons/flag';
import graduationCap from 'lucide-react-native/icons/graduation-cap';
import image from 'lucide-react-native/icons/image';
import layers from 'lucide-react-native/icons/layers';
import logOut from 'lucide-react-native/icons/log-out';
import mail from 'lucide-react-native/icons/mail';
import mapPin from 'lucide-react-native/icons/map-pin';
import minus from 'lucide-react-native/icons/minus';
import pencil from 'lucide-react-native/icons/pencil';
import plus from 'lucide-react-native/icons/plus';
import refreshCw from 'lucide-react-native/icons/refresh-cw';
import rotateCw from 'lucide-react-native/icons/rotate-cw';
import scanLine from 'lucide-react-native/icons/scan-line';
import settings from 'lucide-react-native/icons/settings';
import share from 'lucide-react-native/icons/share-2';
import shieldCheck from 'lucide-react-native/icons/shield-check';
import sparkles from 'lucide-react-native/icons/sparkles';
import sun from 'lucide-react-native/icons/sun';
import sunMoon from 'lucide-react-native/icons/sun-moon';
import table from 'lucide-react-native/icons/table';
import target from 'lucide-react-native/icons/target';
import trash from 'lucide-react-native/icons/trash-2';
import trendingDown from 'lucide-react-native/icons/trending-down';
import trendingUp from 'lucide-react-native/icons/trending-up';
import triangleAlert from 'lucide-react-native/icons/triangle-alert';
import undo from 'lucide-react-native/icons/undo-2';
import user from 'lucide-react-native/icons/user';
import wifiOff from 'lucide-react-native/icons/wifi-off';
import x from 'lucide-react-native/icons/x';

export const icons = {
  arrowUp,
  award,
  batteryWarning,
  bell,
  bellOff,
  bellRing,
  braces,
  calendar,
  calendarCheck,
  calendarDays,
  calendarX,
  camera,
  chartLine,
  check,
  chevronDown,
  chevronLeft,
  chevronRight,
  circleAlert,
  clock,
  cloudCheck,
  cloudOff,
  cloudUpload,
  coffee,
  copy,
  crop,
  database,
  download,
  eyeOff,
  filePen,
  flag,
  graduationCap,
  image,
  layers,
  logOut,
  mail,
  mapPin,
  minus,
  pencil,
  plus,
  refreshCw,
  rotateCw,
  scanLine,
  settings,
  share,
  shieldCheck,
  sparkles,
  sun,
  sunMoon,
  table,
  target,
  trash,
  trendingDown,
  trendingUp,
  triangleAlert,
  undo,
  user,
  wifiOff,
  x
};

export type IconName = keyof typeof icons;
