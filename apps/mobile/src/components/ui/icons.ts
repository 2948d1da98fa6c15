import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Crop from 'lucide-react-native/icons/crop';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Image from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Square from 'lucide-react-native/icons/square';
import Tablet from 'lucide-react-native/icons/tablet';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  away: BluetoothOff,
  back: ChevronLeft,
  bluetooth: Bluetooth,
  camera: Camera,
  check: Check,
  clock: Clock,
  close: X,
  coming: Hourglass,
  connected: BluetoothConnected,
  copy: Copy,
  crop: Crop,
  device: Tablet,
  done: CircleCheck,
  down: ArrowDown,
  expand: ChevronDown,
  filter: ListFilter,
  forward: ChevronRight,
  grip: GripVertical,
  info: Info,
  language: Languages,
  mic: Mic,
  more: EllipsisVertical,
  person: UserRound,
  photo: Image,
  photos: Images,
  play: Volume2,
  plus: Plus,
  privacy: ShieldCheck,
  remove: CircleMinus,
  rename: Pencil,
  restore: ArchiveRestore,
  scenes: Layers,
  search: Search,
  searching: BluetoothSearching,
  send: Send,
  settings: Settings,
  silent: VolumeX,
  stop: Square,
  trash: Trash,
  undo: Undo2,
  unpair: Unlink,
  up: ArrowUp,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;
