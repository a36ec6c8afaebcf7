import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountScreen } from '../screens/rider/account/AccountScreen.js';
import { ChangeNumberScreen } from '../screens/rider/changeNumber/ChangeNumberScreen.js';
import { HistoryScreen } from '../screens/rider/history/HistoryScreen.js';
import { HomeScreen } from '../screens/rider/home/HomeScreen.js';
import { MapPickScreen } from '../screens/rider/mapPick/MapPickScreen.js';
import { QuoteScreen } from '../screens/rider/quote/QuoteScreen.js';
import { RateScreen } from '../screens/rider/rate/RateScreen.js';
import { NewReceiptScreen } from '../screens/rider/receipt/NewReceiptScreen.js';
import { PastRideScreen } from '../screens/rider/receipt/PastRideScreen.js';
import { RideScreen } from '../screens/rider/ride/RideScreen.js';
import { SavedPlacesScreen } from '../screens/rider/savedPlaces/SavedPlacesScreen.js';
import { SavePlaceScreen } from '../screens/rider/savedPlaces/SavePlaceScreen.js';
import { SearchScreen } from '../screens/rider/search/SearchScreen.js';
import { ServiceAreaScreen } from '../screens/rider/serviceArea/ServiceAreaScreen.js';
import { useOpenedPush } from './useOpenedPush.js';
import { useRideStage } from './useRideStage.js';

const Stack = createNativeStackNavigator();

/** The ride picks the bottom screen. When it begins or ends, the screens above it are closed. */
export function RiderNavigator() {
  const { stage, rideId } = useRideStage();
  useOpenedPush();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'none' && <Stack.Screen name="Home" component={HomeScreen} />}
      {(stage === 'open' || stage === 'failed') && (
        <Stack.Screen name="Ride" navigationKey={rideId} component={RideScreen} />
      )}
      {stage === 'paid' && (
        <Stack.Screen name="NewReceipt" navigationKey={rideId} component={NewReceiptScreen} />
      )}
      <Stack.Group navigationKey={`${stage}:${rideId}`}>
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="MapPick" component={MapPickScreen} />
        <Stack.Screen name="ServiceArea" component={ServiceAreaScreen} />
        <Stack.Screen name="Quote" component={QuoteScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="PastRide" component={PastRideScreen} />
        <Stack.Screen name="Rate" component={RateScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="ChangeNumber" component={ChangeNumberScreen} />
        <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
        <Stack.Screen name="SavePlace" component={SavePlaceScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
