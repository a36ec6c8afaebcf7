import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { nextTripStatus } from '@tyari/common/rideStates.js';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Icon } from '../components/Icon.js';
import { DriverAccountScreen } from '../screens/driver/account/DriverAccountScreen.js';
import { AssignedRideScreen } from '../screens/driver/assignedRide/AssignedRideScreen.js';
import { OpeningState } from '../screens/driver/components/OpeningState.js';
import { useShift } from '../screens/driver/hooks/useShift.js';
import { HoursScreen } from '../screens/driver/hours/HoursScreen.js';
import { PaymentScreen } from '../screens/driver/payment/PaymentScreen.js';
import { ShiftScreen } from '../screens/driver/shift/ShiftScreen.js';
import { TodayScreen } from '../screens/driver/today/TodayScreen.js';
import { selectActiveJob } from '../store/driverJobs.js';
import { selectStorageLoaded } from '../store/driverSlice.js';
import { useTheme } from '../styles/theme/index.js';

const TAB_BAR_HEIGHT = 60;

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

/** A ride takes the whole screen, and its state picks which. Between rides there are tabs. */
export function DriverNavigator() {
  const job = useSelector(selectActiveJob);
  const onOtherPhone = useShift().data?.onOtherPhone;
  if (!useSelector(selectStorageLoaded)) return <OpeningState />;

  const JobScreen = nextTripStatus(job?.status) ? AssignedRideScreen : PaymentScreen;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
      {job && !onOtherPhone ? (
        <Stack.Screen name="Job">{() => <JobScreen key={job.ride.id} job={job} />}</Stack.Screen>
      ) : (
        <Stack.Screen name="Tabs" component={DriverTabs} />
      )}
    </Stack.Navigator>
  );
}

const tab = (title, icon) => ({
  title,
  tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'textMuted'} />,
});

function DriverTabs() {
  const { t } = useTranslation();
  const { colors, typography } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.caption, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen
        name="Shift"
        component={ShiftScreen}
        options={tab(t('driver.tabs.shift'), 'electric-car')}
      />
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={tab(t('driver.tabs.today'), 'receipt-long')}
      />
      <Tabs.Screen
        name="Hours"
        component={HoursScreen}
        options={tab(t('hours.title'), 'schedule')}
      />
      <Tabs.Screen
        name="Account"
        component={DriverAccountScreen}
        options={tab(t('account.title'), 'person')}
      />
    </Tabs.Navigator>
  );
}
