import type { SubStudy } from '@daymark/contracts';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useAccountRequest, useIsCollectionPaused, useSubStudies } from '../../data';
import {
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  Illustration,
  Note,
  Row,
  Screen,
  showToast,
  Tag,
  Text,
} from '../../ui';
import { leaveSubStudy } from './leave-sub-study';
import { ReconsentCard } from './reconsent-card';
import { useJoinedSubStudies } from './use-joined-sub-studies';

function LeaveButton({ subStudy: { id, title, open } }: { subStudy: SubStudy }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const leaving = useAccountRequest(async (account) => {
    await leaveSubStudy(account, id);
    showToast(`You have left ${title}`);
  });
  return (
    <>
      <Button
        variant="secondary"
        label="Leave"
        accessibilityLabel={`Leave ${title}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={`Leave ${title}?`}
        message={`Its questions stop, and it keeps the answers you already gave. You stay in the main study.${open ? '' : ' It is closed, so you couldn’t join again.'}`}
        confirmLabel="Yes, leave"
        cancelLabel="Stay"
        isBusy={leaving.isSending}
        error={leaving.errorMessage}
        onConfirm={() => leaving.send()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function SubStudyCard({ subStudy, isJoined }: { subStudy: SubStudy; isJoined: boolean }): ReactElement {
  const navigation = useNavigation();
  const isPaused = useIsCollectionPaused();
  const { id, title, description, open } = subStudy;
  return (
    <Card>
      <Row>
        {isJoined ? <Tag tone="success" icon={Check} label="Joined" /> : <Tag tone="primary" label="Open to join" />}
      </Row>
      <Text variant="title3" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{description}</Text>
      {!open && <Note>Closed to new members. You can keep taking part.</Note>}
      {isJoined && <LeaveButton subStudy={subStudy} />}
      {!isJoined && !isPaused && (
        <Button
          label="Read and join"
          accessibilityLabel={`Read and join ${title}`}
          onPress={() => navigation.navigate('SignConsent', { studyId: id })}
        />
      )}
    </Card>
  );
}

export function SubStudiesScreen(): ReactElement {
  const navigation = useNavigation();
  const joinedIds = useJoinedSubStudies().map(({ id }) => id);
  const subStudies = useSubStudies().filter(({ id, open }) => open || joinedIds.includes(id));
  return (
    <Screen
      header={subStudies.length > 0 && <Illustration isRounded name="subStudy" />}
      title="Sub-studies"
      subtitle="Optional extras, each with its own consent."
      onBack={navigation.goBack}
    >
      <ReconsentCard />
      {subStudies.map((subStudy) => (
        <SubStudyCard key={subStudy.id} subStudy={subStudy} isJoined={joinedIds.includes(subStudy.id)} />
      ))}
      {subStudies.length === 0 ? (
        <EmptyState
          illustration="emptySearch"
          title="None are open right now"
          message="You’ll see an announcement on Home when one begins."
        />
      ) : (
        <Note>Joining or leaving needs a connection, and never affects your part in the main study.</Note>
      )}
    </Screen>
  );
}
