import { Popover, PopoverButton, PopoverPanel } from '@headlessui/react';
import { wholeMinutes } from '@tyari/common/format.js';
import classNames from 'classnames';
import { t } from '../../services/i18n.js';
import { formatDay, formatHour, formatNumber, formatWait } from '../../utils/format.js';
import { TONES } from '../common/tones.js';

const LONG_WAIT_MINUTES = 10;
const LOST = 'bg-danger-text text-on-primary';
const WORKING = 'h-1.5 bg-primary';
const MISSING = 'h-1.5 bg-warning';

export const LEGEND = [
  { label: t('reports.week.noDriver'), look: ['h-4', LOST] },
  {
    label: t('reports.week.longWait', { minutes: LONG_WAIT_MINUTES }),
    look: ['h-4 border', TONES.danger.tinted],
  },
  { label: t('reports.week.carsWorking'), look: WORKING },
  { label: t('reports.week.carsMissing'), look: MISSING },
];

/** The worst that riders met in the hour, if anything. */
function troubleOf({ noDriver, waitSeconds }) {
  if (noDriver > 0) return { look: LOST, text: t('reports.week.lost', { riders: noDriver }) };
  if (waitSeconds < LONG_WAIT_MINUTES * 60) return null;
  return { look: TONES.danger.tinted, text: `${wholeMinutes(waitSeconds)} min` };
}

const factsOf = ({ booked, noDriver, waitSeconds, carsRostered, carsWorking }) =>
  [
    [t('reports.week.booked'), formatNumber(booked)],
    [t('reports.week.noDriver'), formatNumber(noDriver)],
    waitSeconds !== null && [t('today.wait.figure'), formatWait(waitSeconds)],
    [t('reports.week.carsRostered'), formatNumber(carsRostered)],
    carsWorking !== null && [t('reports.week.carsWorking'), formatNumber(carsWorking)],
  ].filter(Boolean);

/** Cars working, and then the rostered ones that were not. */
function CarBar({ carsRostered, carsWorking }) {
  if (carsWorking === null || carsWorking + carsRostered === 0) return <span className="h-1.5" />;
  const share = Math.min(1, carsWorking / carsRostered);
  return (
    <span className={classNames('flex overflow-hidden rounded-full ring ring-surface', MISSING)}>
      <span className={WORKING} style={{ width: `${share * 100}%` }} />
    </span>
  );
}

export function HourCell({ figures }) {
  const { day, hour, booked, carsRostered, carsWorking } = figures;
  const title = `${formatDay(day, 'EEEE d MMMM')}, ${formatHour(hour)}`;
  const trouble = troubleOf(figures);
  const facts = factsOf(figures);

  return (
    <Popover>
      <PopoverButton
        aria-label={[title, ...facts.map((fact) => fact.join(': '))].join('. ')}
        className={classNames(
          'flex h-9 w-full flex-col justify-center gap-0.5 rounded-sm px-0.5 tabular-nums hover:brightness-95 active:brightness-90 sm:px-2 pointer-coarse:h-11',
          trouble?.look ?? 'bg-background',
        )}
      >
        <span className="flex min-h-4 items-center justify-center gap-1 xl:justify-between">
          <strong className="max-sm:text-[11px]/3">{trouble?.text ?? (booked || '')}</strong>
          <span className="max-xl:hidden">
            {carsWorking === null ? '–' : formatNumber(carsWorking)} / {formatNumber(carsRostered)}
          </span>
        </span>
        <CarBar {...figures} />
      </PopoverButton>
      <PopoverPanel
        anchor={{ to: 'bottom', gap: 4, padding: 8 }}
        className="z-20 rounded-lg bg-surface p-3 text-sm shadow-raised"
      >
        <p className="mb-1 font-semibold">{title}</p>
        {facts.map(([name, value]) => (
          <p key={name} className="flex justify-between gap-6">
            <span className="text-text-muted">{name}</span> {value}
          </p>
        ))}
      </PopoverPanel>
    </Popover>
  );
}
