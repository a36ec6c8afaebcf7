import { t } from '../../services/i18n.js';
import { CAR_STATES, carStateOf } from '../../utils/carStates.js';
import { Pill } from '../common/Pill.jsx';

export function CarState({ car }) {
  const state = carStateOf(car);
  const { tone, label } = CAR_STATES[state];
  return <Pill tone={tone}>{state === 'paused' ? t(`live.pause.${car.pause}`) : label}</Pill>;
}
