import { t } from '../../services/i18n.js';
import { CAR_STATES, carStateOf } from '../../utils/carStates.js';
import { Pill } from '../common/Pill.jsx';

const whyPaused = ({ pause, obstacle }) =>
  pause ? t(`live.pause.${pause}`) : t(`live.obstacle.${obstacle}`);

export function CarState({ car }) {
  const state = carStateOf(car);
  const { tone, label } = CAR_STATES[state];
  return <Pill tone={tone}>{state === 'paused' ? whyPaused(car) : label}</Pill>;
}
