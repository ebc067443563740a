import type { LucideIcon } from 'lucide-react-native';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement, ReactNode } from 'react';
import { Card, ContactButton, IconTile, Row, Stack, Text, useTheme } from '../../ui';

const CARE_TEAM_SIGNS = [
  'Symptoms are new or worse for over 24 hours',
  'You have a fever or signs of an infection',
  'You are worried',
];

const EMERGENCY_SIGNS = [
  'Trouble breathing or swallowing',
  'Chest pain',
  'Sudden loss of sight or sudden weakness',
  'A drooping face, slurred speech or confusion',
  'A serious fall',
];

type SignsCardProps = { icon: LucideIcon; tone?: 'danger'; title: string; signs: string[]; children: ReactNode };

function SignsCard({ icon, tone, title, signs, children }: SignsCardProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Card>
      <Row>
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <Text role="heading" variant="label">
          {title}
        </Text>
      </Row>
      <Stack gap="xs">
        {signs.map((sign) => (
          <Row key={sign} gap="sm" align="flex-start">
            <Text aria-hidden variant="bodyStrong">
              •
            </Text>
            <Text style={{ flex: 1 }}>{sign}</Text>
          </Row>
        ))}
      </Stack>
      {children}
    </Card>
  );
}

/** The same for every set of answers, so that it neither diagnoses nor reassures. */
export function CareGuidance(): ReactElement {
  return (
    <>
      <SignsCard icon={Siren} tone="danger" title="When to call 911" signs={EMERGENCY_SIGNS}>
        <ContactButton
          icon={Phone}
          label="Call 911"
          url="tel:911"
          failureMessage="This phone can’t place the call. Dial 911 on another phone."
        />
      </SignsCard>
      <SignsCard icon={Stethoscope} title="When to call your care team" signs={CARE_TEAM_SIGNS}>
        <Text color="textSecondary">Any one is reason enough. Don’t wait for your next visit.</Text>
      </SignsCard>
    </>
  );
}
