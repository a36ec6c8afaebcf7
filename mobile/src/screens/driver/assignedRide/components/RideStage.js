import { CAR_STALE_AFTER_MS, DRIVER_ANSWER_MS, SECOND } from '@tyari/common/limits.js';
import { REPLACED_REASON } from '@tyari/common/rideStates.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Row, Stack } from '../../../../components/Layout.js';
import { Notice } from '../../../../components/Notice.js';
import { Pill, statusTone } from '../../../../components/Pill.js';
import { Text } from '../../../../components/Text.js';
import { TimeBar } from '../../../../components/TimeBar.js';
import { useClock, useSecondsUntil } from '../../../../hooks/useClock.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useServices } from '../../../../hooks/useServices.js';
import { selectEndedJob } from '../../../../store/driverJobs.js';
import { useShift } from '../../hooks/useShift.js';

const RING_AGAIN_AFTER_MS = 12 * SECOND;

/** The ride's status, with its countdown, waiting time or ETA. */
export function RideStage({ job: { ride, status } }) {
  if (status === 'assigned') return <Answering ride={ride} />;
  if (status === 'arrived') return <Waiting ride={ride} />;
  return <Driving key={status} status={status} />;
}

function StageRow({ status, time }) {
  const { t } = useTranslation();
  return (
    <Row spread>
      <Pill label={t(`driver.ride.stage.${status}`)} tone={statusTone(status)} />
      {time && <Text variant="smallStrong">{time}</Text>}
    </Row>
  );
}

function Answering({ ride }) {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = useSecondsUntil(ride.deadlineAt);
  const inTime = seconds > 0;
  const { ring } = useServices().driver;
  const previous = useSelector(selectEndedJob);
  const wasReplaced = useShift().data?.lostRide?.reason === REPLACED_REASON;

  useEffect(() => {
    if (!inTime) return;
    const timer = setInterval(ring, RING_AGAIN_AFTER_MS);
    return () => clearInterval(timer);
  }, [inTime, ring]);

  const time = t(inTime ? 'driver.ride.answerWithin' : 'driver.ride.timeUp', {
    time: format.countdown(seconds),
  });
  return (
    <Stack gap="sm">
      {previous?.cancelledByOthers && (
        <Notice
          tone="danger"
          icon="cancel"
          title={t(`driver.ended.cancelledBy.${previous.ride.cancelledBy}`)}
          message={t('driver.ride.differentRide')}
        />
      )}
      {wasReplaced && (
        <Notice
          tone="warning"
          title={t('driver.lost.replaced')}
          message={t('driver.ride.differentRide')}
        />
      )}
      <StageRow status="assigned" time={time} />
      <TimeBar share={(seconds * SECOND) / DRIVER_ANSWER_MS} />
    </Stack>
  );
}

function Waiting({ ride }) {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = useClock((now) =>
    Math.max(0, Math.floor((now - new Date(ride.statusAt)) / SECOND)),
  );
  const riderTold = ride.status === 'arrived';
  const time = riderTold
    ? t('driver.ride.waiting', { time: format.countdown(seconds) })
    : t('driver.ride.riderNotTold');
  return <StageRow status="arrived" time={time} />;
}

function Driving({ status }) {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = useEtaSeconds();
  return (
    <StageRow
      status={status}
      time={seconds !== null && t('driver.ride.toGo', { time: format.minutes(seconds) })}
    />
  );
}

/** The time to go that the rider is being shown, while it is fresh. */
function useEtaSeconds() {
  const { realtime } = useServices();
  const [report, setReport] = useState(null);
  useEffect(() => realtime.on('driver.location', setReport), [realtime]);
  return useClock((now) =>
    report && now - new Date(report.recordedAt) < CAR_STALE_AFTER_MS ? report.etaSeconds : null,
  );
}
