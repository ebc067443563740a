import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useEnrollmentStage } from '../data';
import { EnrollmentNavigator } from '../features/enrollment';
import { useTheme } from '../ui';
import { ParticipantNavigator } from './participant-navigator';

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
  return (
    <NavigationContainer key={stage} theme={useNavigationTheme()}>
      {stage === 'active' ? <ParticipantNavigator /> : <EnrollmentNavigator />}
    </NavigationContainer>
  );
}
