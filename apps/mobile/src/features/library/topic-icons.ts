import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Cable from 'lucide-react-native/icons/cable';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Eye from 'lucide-react-native/icons/eye';
import Feather from 'lucide-react-native/icons/feather';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Microscope from 'lucide-react-native/icons/microscope';
import Moon from 'lucide-react-native/icons/moon';
import Orbit from 'lucide-react-native/icons/orbit';
import Pill from 'lucide-react-native/icons/pill';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Speech from 'lucide-react-native/icons/speech';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sun from 'lucide-react-native/icons/sun';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Toilet from 'lucide-react-native/icons/toilet';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

const TOPIC_ICONS = new Map(
  Object.entries({
    fatigue: BatteryLow,
    cognition: Brain,
    pain: Zap,
    numbness: Sparkles,
    spasticity: Cable,
    weakness: Feather,
    walking: Footprints,
    coordination: Hand,
    dizziness: Orbit,
    vision: Eye,
    bladder: Droplet,
    bowel: Toilet,
    'speech-swallowing': Speech,
    sleep: Moon,
    heat: ThermometerSun,
    'sexual-health': Heart,
    depression: CloudRain,
    anxiety: Wind,
    crisis: LifeBuoy,
    diagnosis: ScanLine,
    relapse: Activity,
    dmt: Pill,
    'clinic-visits': Stethoscope,
    exercise: Dumbbell,
    'clinical-trials': FlaskConical,
    research: Microscope,
    diet: Apple,
    'vitamin-d': Sun,
    'daily-living': House,
    work: Briefcase,
    pregnancy: Baby,
    caregivers: Users,
  }),
);

/** A topic that a later vocabulary adds gets the book. */
export function getTopicIcon(topicId: string): LucideIcon {
  return TOPIC_ICONS.get(topicId) ?? BookOpen;
}
