import type { EventKind } from '@daymark/domain';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bandage from 'lucide-react-native/icons/bandage';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import MessageQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import Thermometer from 'lucide-react-native/icons/thermometer';

type EventKindPresentation = { icon: LucideIcon; noteHint: string };

export const EVENT_KIND_PRESENTATIONS: Record<EventKind, EventKindPresentation> = {
  possibleRelapse: { icon: Activity, noteHint: 'What is new or worse?' },
  medicineStarted: { icon: Pill, noteHint: 'Which medicine, and what dose?' },
  medicineStopped: { icon: CircleStop, noteHint: 'Which medicine, and why?' },
  medicineChanged: { icon: ArrowLeftRight, noteHint: 'Which medicine, and what changed?' },
  steroids: { icon: Syringe, noteHint: 'Tablets or infusion, and for how many days?' },
  infection: { icon: Thermometer, noteHint: 'What kind, and did you have a fever?' },
  fall: { icon: Bandage, noteHint: 'Where were you, and were you hurt?' },
  clinicVisit: { icon: Stethoscope, noteHint: 'Who did you see? Your next provider report starts from this date.' },
  question: { icon: MessageQuestion, noteHint: 'It will appear on your provider report.' },
};
