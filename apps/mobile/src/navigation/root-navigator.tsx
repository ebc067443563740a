import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useEnrollmentStage } from '../data';
import { EnrollmentNavigator } from '../features/enrollment';
import { usePlatform } from '../platform/ports/platform-context';
import { useTheme } from '../ui';
import { ParticipantNavigator } from './participant-navigator';

/** plugins/with-main-activity.js turns Health Connect's request for the privacy policy into this URL. */
const PRIVACY_POLICY_URL = 'daymark://privacy-policy';

function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, primary, text, surface } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, background, primary, text, card: surface } };
  }, [colorScheme, colors]);
}

export function RootNavigator(): ReactElement {
  const stage = useEnrollmentStage();
  const { links } = usePlatform();
  const navigation = useNavigationContainerRef();
  useEffect(
    () => links.subscribeToIncomingUrls((url) => url === PRIVACY_POLICY_URL && navigation.navigate('PrivacyPolicy')),
    [links, navigation],
  );
  return (
    <NavigationContainer key={stage} ref={navigation} theme={useNavigationTheme()}>
      {stage === 'active' ? <ParticipantNavigator /> : <EnrollmentNavigator />}
    </NavigationContainer>
  );
}
