import { MINIMUM_AGE_YEARS, type EligibilityCriterion } from '@daymark/domain';
import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Button, Illustration, ListGroup, ListRow, Note, Screen } from '../../../ui';

type IneligiblePageProps = { failedCriteria: EligibilityCriterion[]; onBack(): void; onDone(): void };

const CRITERIA: Record<EligibilityCriterion, { icon: LucideIcon; title: string }> = {
  age: { icon: Cake, title: `Be ${MINIMUM_AGE_YEARS} or older` },
  usResident: { icon: MapPin, title: 'Live in the United States' },
  readsEnglish: { icon: Languages, title: 'Be comfortable reading English' },
  ownsPhone: { icon: Smartphone, title: 'Have your own phone' },
};

export function IneligiblePage({ failedCriteria, onBack, onDone }: IneligiblePageProps): ReactElement {
  return (
    <Screen
      header={<Illustration name="homeBanner" isRounded />}
      title="You can’t join this study"
      subtitle="Thank you for wanting to help. To take part, you would need to:"
      onBack={onBack}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <ListGroup>
        {failedCriteria.map((criterion) => (
          <ListRow key={criterion} {...CRITERIA[criterion]} />
        ))}
      </ListGroup>
      <Note icon={Lock}>Your answers were not saved or sent to anyone.</Note>
    </Screen>
  );
}
