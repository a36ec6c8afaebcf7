import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HOME_COUNTRY } from '@tyari/common/city.js';
import { CodeScreen } from '../screens/auth/code/CodeScreen.js';
import { CountryScreen } from '../screens/auth/country/CountryScreen.js';
import { NameCheckScreen } from '../screens/auth/nameCheck/NameCheckScreen.js';
import { PhoneScreen } from '../screens/auth/phone/PhoneScreen.js';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="Phone"
        component={PhoneScreen}
        initialParams={{ country: HOME_COUNTRY }}
      />
      <Stack.Screen name="Country" component={CountryScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="NameCheck" component={NameCheckScreen} />
    </Stack.Navigator>
  );
}
