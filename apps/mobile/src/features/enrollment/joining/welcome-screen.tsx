import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Banner, Button, Hero, Icon, Illustration, RADII, Row, Screen, SPACING, Text } from '../../../ui';
import { useWelcomeNotice } from './use-welcome-notice';

const LOGO_SIZE = 32;
/** The picture takes the height that the text and the buttons leave. Cropped below its minimum, it would lose its sky. */
const CONTENT_HEIGHT = 500;
const MINIMUM_PICTURE_HEIGHT = 290;
const COMPACT_HERO = { name: 'homeBanner', height: 170 } as const;

function Fact({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row gap="sm" style={styles.fact}>
      <Icon icon={icon} size="medium" />
      <Text variant="captionStrong">{text}</Text>
    </Row>
  );
}

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const notice = useWelcomeNotice();
  const { height } = useWindowDimensions();
  const spareHeight = height - CONTENT_HEIGHT;
  const hero =
    notice || spareHeight < MINIMUM_PICTURE_HEIGHT ? COMPACT_HERO : { name: 'welcome' as const, height: spareHeight };
  const join = { label: 'Join', onPress: () => navigation.navigate('Eligibility') };
  const signIn = { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };
  const [mainAction, otherAction] = notice?.isSignInNext ? [signIn, join] : [join, signIn];
  return (
    <Screen
      hero={
        <Hero {...hero}>
          <Row gap="sm">
            <Illustration name="appIcon" width={LOGO_SIZE} style={styles.logo} />
            <Text variant="title3" role="none">
              Daymark
            </Text>
          </Row>
        </Hero>
      }
      header={notice && <Banner {...notice} />}
      title="Help us understand MS, one day at a time"
      subtitle="A research study of how multiple sclerosis changes from day to day. Adults with or without MS can join."
      footer={
        <>
          <Button {...mainAction} />
          <Button variant="secondary" {...otherAction} />
        </>
      }
    >
      <Row gap="sm" isWrapping>
        <Fact icon={Clock} text="2 minutes a day" />
        <Fact icon={ShieldCheck} text="Leave at any time" />
      </Row>
      <Button variant="inline" label="Privacy policy" onPress={() => navigation.navigate('PrivacyPolicy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { borderRadius: RADII.tag }, fact: { marginRight: SPACING.sm } });
