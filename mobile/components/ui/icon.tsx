import Activity from "lucide-react-native/icons/activity";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Bell from "lucide-react-native/icons/bell";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import ChartLine from "lucide-react-native/icons/chart-line";
import Check from "lucide-react-native/icons/check";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Gift from "lucide-react-native/icons/gift";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import LogOut from "lucide-react-native/icons/log-out";
import Moon from "lucide-react-native/icons/moon";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Settings from "lucide-react-native/icons/settings";
import Star from "lucide-react-native/icons/star";
import Sun from "lucide-react-native/icons/sun";
import Ticket from "lucide-react-native/icons/ticket";
import User from "lucide-react-native/icons/user";
import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTheme } from "@/lib/theme/theme";
import type { Colour } from "@/lib/theme/tokens";

const ICONS = {
  add: Plus,
  alert: CircleAlert,
  assessments: ChartLine,
  back: ChevronLeft,
  check: Check,
  clock: Clock,
  close: X,
  dark: Moon,
  down: ArrowDown,
  edit: Pencil,
  forward: ChevronRight,
  info: Info,
  invite: Ticket,
  light: Sun,
  lock: Lock,
  offline: CloudOff,
  password: KeyRound,
  person: User,
  points: Star,
  questionnaire: ClipboardList,
  reminder: Bell,
  rewards: Gift,
  sampling: Activity,
  settings: Settings,
  signOut: LogOut,
  sync: RefreshCw,
  tasks: ListChecks,
  team: Users,
  today: CalendarCheck,
  up: ArrowUp,
};
export type IconName = keyof typeof ICONS;

export function Icon({
  name,
  colour = "text",
  size,
}: {
  name: IconName;
  colour?: Colour;
  size?: number;
}): ReactNode {
  const { colours, shape } = useTheme();
  const Drawing = ICONS[name];
  return <Drawing color={colours[colour]} size={size ?? shape.icon} style={FIXED} aria-hidden />;
}

const FIXED = { flexShrink: 0 };
