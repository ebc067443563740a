import { FEEDBACK_SURVEY_ID } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useLocalQuery, useProfile } from '../../data';
import { usePlatform } from '../../platform/ports/platform-context';
import { formatTime, ListGroup, ListRow, Screen, SectionHeading, Text } from '../../ui';
import { useUnreadAnnouncementCount } from '../announcements';
import { useJoinedSubStudies } from '../sub-studies';
import { getUploadStatus, PendingUploadsBanner, RejectedUploadsBanner } from '../uploads';
import { SignOutDialog } from './sign-out-dialog';

export function MoreScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { device } = usePlatform();
  const { reminderTime } = useProfile();
  const { pendingCount, rejectedRecords } = useLocalQuery(getUploadStatus);
  const joinedCount = useJoinedSubStudies().length;
  const unreadCount = useUnreadAnnouncementCount();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen isTab title="More">
      <PendingUploadsBanner pendingCount={pendingCount} />
      <RejectedUploadsBanner rejectedCount={rejectedRecords.length} onPress={() => navigate('Uploads')} />

      <SectionHeading isSubtle title="Your records" />
      <ListGroup>
        <ListRow icon={FileText} title="Reports" onPress={() => navigate('Reports')} />
        <ListRow icon={NotebookText} title="Event log" onPress={() => navigate('EventLog')} />
        <ListRow icon={HeartPulse} title="Health data" onPress={() => navigate('Health')} />
        <ListRow icon={Download} title="Export my data" onPress={() => navigate('DataExport')} />
      </ListGroup>

      <SectionHeading isSubtle title="Study" />
      <ListGroup>
        <ListRow
          icon={FlaskConical}
          title="Sub-studies"
          value={joinedCount > 0 ? `${joinedCount} joined` : undefined}
          onPress={() => navigate('SubStudies')}
        />
        <ListRow
          icon={Megaphone}
          title="Study news"
          value={unreadCount > 0 ? `${unreadCount} new` : undefined}
          onPress={() => navigate('Announcements')}
        />
        <ListRow
          icon={MessageSquare}
          title="Feedback survey"
          onPress={() => navigate('Survey', { surveyId: FEEDBACK_SURVEY_ID })}
        />
        <ListRow icon={HeartHandshake} title="Volunteer to help build the app" onPress={() => navigate('Volunteer')} />
      </ListGroup>

      <SectionHeading isSubtle title="Settings" />
      <ListGroup>
        <ListRow
          icon={Bell}
          title="Reminder time"
          value={formatTime(reminderTime)}
          onPress={() => navigate('Reminder')}
        />
        <ListRow icon={ShieldCheck} title="Data sharing" onPress={() => navigate('DataSharing')} />
        <ListRow icon={UserRound} title="Profile" onPress={() => navigate('EditProfile')} />
        <ListRow icon={KeyRound} title="Email and password" onPress={() => navigate('AccountSettings')} />
        <ListRow
          icon={CloudUpload}
          title="Uploads"
          value={`${pendingCount} waiting`}
          onPress={() => navigate('Uploads')}
        />
        <ListRow icon={LogOut} title="Sign out" onPress={() => setIsSigningOut(true)} />
      </ListGroup>

      <SectionHeading isSubtle title="Help and privacy" />
      <ListGroup>
        <ListRow icon={Stethoscope} title="When to seek care" onPress={() => navigate('WhenToSeekCare')} />
        <ListRow icon={Phone} title="Study contacts" onPress={() => navigate('StudyContacts')} />
        <ListRow icon={FilePenLine} title="Signed consents" onPress={() => navigate('SignedConsents')} />
        <ListRow icon={Lock} title="Privacy policy" onPress={() => navigate('PrivacyPolicy')} />
      </ListGroup>

      <SectionHeading isSubtle title="Leaving" />
      <ListGroup>
        <ListRow isDanger icon={UserX} title="Withdraw from study" onPress={() => navigate('Withdraw')} />
        <ListRow isDanger icon={Trash} title="Delete account" onPress={() => navigate('DeleteAccount')} />
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        Daymark {device.appVersion}
      </Text>
      {isSigningOut && <SignOutDialog onCancel={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
