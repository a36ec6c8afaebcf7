import { NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { OpsScreen } from '../screens/auth/ops/OpsScreen.js';
import { ProfileSetupScreen } from '../screens/auth/profileSetup/ProfileSetupScreen.js';
import { UnreadableSessionScreen } from '../screens/auth/unreadableSession/UnreadableSessionScreen.js';
import { selectSession } from '../store/sessionSlice.js';
import { useTheme } from '../styles/theme/index.js';
import { AuthNavigator } from './AuthNavigator.js';
import { DriverNavigator } from './DriverNavigator.js';
import { RiderNavigator } from './RiderNavigator.js';

function screensFor({ status, user }) {
  if (status === 'unreadable') return <UnreadableSessionScreen />;
  if (!user) return <AuthNavigator />;
  if (user.role === 'ops') return <OpsScreen />;
  if (user.role === 'driver') return <DriverNavigator />;
  return user.firstName ? <RiderNavigator /> : <ProfileSetupScreen />;
}

export function RootNavigator() {
  const session = useSelector(selectSession);
  const theme = useTheme();
  return (
    <NavigationContainer
      key={session.user?.id}
      theme={theme.navigation}
      documentTitle={{ enabled: false }}
    >
      {screensFor(session)}
    </NavigationContainer>
  );
}
