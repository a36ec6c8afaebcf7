import { Screen } from '../../../components/Screen.js';
import { CallDispatchButton } from './CallDispatchButton.js';

/** A screen with dispatch at hand. */
export const DriverScreen = (props) => (
  <Screen headerRight={<CallDispatchButton style={{ maxWidth: '60%' }} />} {...props} />
);
