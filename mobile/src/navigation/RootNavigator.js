import { NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { OpsScreen } from '../screens/auth/ops/OpsScreen.js';
import { UnreadableSessionScreen } from '../screens/auth/unreadableSession/UnreadableSessionScreen.js';
import { selectSession } from '../store/sessionSlice.js';
import { useTheme } from '../styles/theme/index.js';
import { DriverNavigator } from './DriverNavigator.js';

function screensFor({ status, user }) {
  if (status === 'unreadable') return <UnreadableSessionScreen />;
  if (user?.role === 'ops') return <OpsScreen />;
  if (user?.role === 'driver') return <DriverNavigator />;
  return null;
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
