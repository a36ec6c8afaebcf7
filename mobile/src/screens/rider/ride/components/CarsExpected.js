import { Notice } from '../../../../components/Notice.js';
import { useCarsExpected } from '../../hooks/useCarsExpected.js';

export function CarsExpected({ ride: { status } }) {
  const words = useCarsExpected(status === 'no_driver');
  return words && <Notice icon="schedule" message={words} />;
}
