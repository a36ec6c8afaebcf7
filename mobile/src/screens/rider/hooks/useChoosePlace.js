import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import { pickupChosen, selectPickup } from '../../../store/pickupSlice.js';

/**
 * Where a chosen place leads. The `goal` travels with the search and the map, and is one of
 * `{ choose: 'dropoff', pickup? }`, `{ choose: 'pickup', dropoff? }` and
 * `{ choose: 'saved', kind, editing?, returnTo }`.
 */
export function useChoosePlace(goal) {
  const navigation = useNavigation();
  const store = useStore();

  // A rider who came from a quote to change one of its ends goes back to that screen.
  const showQuote = (ends) => navigation.navigate('Quote', ends, { pop: true });

  const next = {
    dropoff(dropoff) {
      const pickup = goal.pickup ?? selectPickup(store.getState());
      if (pickup) showQuote({ pickup, dropoff });
      else navigation.push('Search', { goal: { choose: 'pickup', dropoff } });
    },
    pickup(pickup) {
      store.dispatch(pickupChosen(pickup));
      if (goal.dropoff) showQuote({ pickup, dropoff: goal.dropoff });
      else navigation.popToTop();
    },
    saved: (place) => navigation.navigate('SavePlace', { goal, place }, { pop: true }),
  };

  return ({ needsPin, ...place }) => {
    Keyboard.dismiss();
    if (needsPin) navigation.navigate('MapPick', { goal, roughly: place });
    else next[goal.choose](place);
  };
}
