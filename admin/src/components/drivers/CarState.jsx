import { CAR_STATES, carStateOf, PAUSE_LABELS } from '../../utils/carStates.js';
import { Pill } from '../common/Pill.jsx';

export function CarState({ car }) {
  const state = carStateOf(car);
  const { tone, label } = CAR_STATES[state];
  return <Pill tone={tone}>{state === 'paused' ? PAUSE_LABELS[car.pause] : label}</Pill>;
}
