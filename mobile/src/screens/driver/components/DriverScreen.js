import { Screen } from '../../../components/Screen.js';
import { CallDispatchButton } from './CallDispatchButton.js';
import { SilentAlarmButton } from './SilentAlarm.js';

/** A screen with dispatch at hand. */
export const DriverScreen = (props) => (
  <Screen
    headerRight={
      <>
        <SilentAlarmButton color="onHeader" />
        <CallDispatchButton iconColor="onHeader" style={{ maxWidth: '60%' }} />
      </>
    }
    {...props}
  />
);
