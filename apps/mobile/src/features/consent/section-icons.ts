import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

const ICONS_BY_SECTION_ID = new Map([
  ['activities', ClipboardCheck],
  ['risks', TriangleAlert],
  ['care', Stethoscope],
  ['privacy', Lock],
  ['sharing', Users],
  ['withdrawal', DoorOpen],
]);

/** The study team chooses the section ids, so any other id gets a general icon. */
export function getSectionIcon(sectionId: string): LucideIcon {
  return ICONS_BY_SECTION_ID.get(sectionId) ?? FileText;
}
