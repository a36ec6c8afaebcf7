import { pointsOfTrip } from '@tyari/common/mapLayers.js';
import { isSameSpot } from '@tyari/common/places.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Row } from '../../../components/Layout.js';
import { MapScreen } from '../../../components/map/MapScreen.js';
import { InlineError, Notice } from '../../../components/Notice.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useServiceInfo } from '../../../hooks/useServiceInfo.js';
import { FareTotal } from '../components/FareLines.js';
import { MapBackButton } from '../components/MapBackButton.js';
import { EditableEnds } from './components/EditableEnds.js';
import { NoQuote } from './components/NoQuote.js';
import { PickupNoteButton } from './components/PickupNoteButton.js';
import { PickupTimeDialog } from './components/PickupTimeDialog.js';
import { QuoteDetails } from './components/QuoteDetails.js';
import { TimeRefused } from './components/TimeRefused.js';
import { useBooking } from './hooks/useBooking.js';
import { useStyles } from './QuoteScreen.styles.js';

export function QuoteScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { note: earlierNote, ...ends } = route.params;
  const online = useOnline();
  const { areas } = useServiceInfo();
  // A note describes one pickup, and would send the driver astray at another.
  const [written, setWritten] = useState({ note: earlierNote ?? '', pickup: ends.pickup });
  const note = isSameSpot(written.pickup, ends.pickup) ? written.note : '';
  const setNote = (text) => setWritten({ note: text, pickup: ends.pickup });
  const [pickupAt, setPickupAt] = useState();
  const [pickingTime, setPickingTime] = useState(false);
  const pickTime = () => setPickingTime(true);
  const { quote, quoting, confirm, confirming, renewed, refusal, timeRefusal } = useBooking(
    ends,
    pickupAt,
  );

  function chooseTime(time) {
    setPickupAt(time);
    setPickingTime(false);
  }

  return (
    <MapScreen
      trip={quote ?? ends}
      focus={pointsOfTrip(quote ?? ends)}
      areas={quoting.isError && !timeRefusal ? areas : undefined}
      top={<MapBackButton />}
      footer={
        timeRefusal ? (
          <TimeRefused error={timeRefusal} onChoose={chooseTime} onPickAgain={pickTime} />
        ) : (
          <>
            {/* Beside Confirm, where no scrolling or large text can take it out of view. */}
            {quote && <FareTotal total={quote.total} style={styles.total} />}
            {renewed && <Notice icon="update" message={t('errors.quote_expired')} />}
            {note !== written.note && <Notice icon="edit-note" message={t('rider.note.dropped')} />}
            <InlineError error={refusal} />
            <Row gap="sm" style={styles.buttons}>
              {quote && <PickupNoteButton note={note} onChange={setNote} />}
              <Button
                label={t(pickupAt ? 'reservations.reserve' : 'rider.quote.confirm')}
                disabled={!quote || !online}
                loading={confirming}
                style={styles.confirm}
                onPress={() => confirm(note)}
              />
            </Row>
          </>
        )
      }
    >
      <EditableEnds ends={ends} />
      {!timeRefusal && quote && <QuoteDetails quote={quote} onPickTime={pickTime} />}
      {!timeRefusal && !quote && <NoQuote quoting={quoting} ends={ends} />}
      {pickingTime && <PickupTimeDialog pickupAt={pickupAt} onDone={chooseTime} />}
    </MapScreen>
  );
}
