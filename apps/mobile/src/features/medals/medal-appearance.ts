import type { MedalMetric, MedalTier } from '@hangboard/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Mountain from 'lucide-react-native/icons/mountain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';

export const METRIC_ICONS: Record<MedalMetric, LucideIcon> = {
  workoutCount: Mountain,
  hangMinuteCount: Timer,
  bestStreak: Flame,
  trainingWeekCount: CalendarCheck,
  finishedPlanCount: Flag,
  recordCount: TrendingUp,
  testMonthCount: Gauge,
  warmUpCount: Sun,
  deloadWeekCount: Feather,
  comebackCount: RotateCcw,
  customBoardCount: Camera,
  sharedPlanCount: Share2,
};

export interface MedalColors {
  highlight: string;
  shadow: string;
  engraving: string;
}

export const TIER_COLORS: Record<MedalTier, MedalColors> = {
  bronze: { highlight: '#F4BE92', shadow: '#A9561F', engraving: '#2A1204' },
  silver: { highlight: '#F5F7FA', shadow: '#8592A0', engraving: '#171C22' },
  gold: { highlight: '#FFE59A', shadow: '#CC8A00', engraving: '#2A1A00' },
};
