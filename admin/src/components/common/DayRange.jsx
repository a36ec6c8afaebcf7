import { plusDays } from '@tyari/common/cityTime.js';
import { t } from '../../services/i18n.js';
import { today } from '../../services/serverClock.js';
import { Button } from './Button.jsx';
import { DayFilter } from './DayFilter.jsx';

const presets = (day) => ({
  today: { from: day, to: day },
  yesterday: { from: plusDays(day, -1), to: plusDays(day, -1) },
  lastWeek: { from: plusDays(day, -6), to: day },
});

/** Each end changes alone. A range that ends before it starts is refused by the server. */
export function DayRange({ days: { from, to }, onChange }) {
  return (
    <div className="flex flex-wrap items-end gap-2">
      <DayFilter
        max={today()}
        label={t('table.filter.from')}
        value={from}
        onChange={(day) => day && onChange({ from: day, to })}
      />
      <DayFilter
        max={today()}
        label={t('table.filter.to')}
        value={to}
        onChange={(day) => day && onChange({ from, to: day })}
      />
      {Object.entries(presets(today())).map(([preset, days]) => {
        const isChosen = days.from === from && days.to === to;
        return (
          <Button
            key={preset}
            aria-pressed={isChosen}
            variant={isChosen ? 'chosen' : 'outline'}
            onClick={() => onChange(days)}
          >
            {t(`dayClose.preset.${preset}`)}
          </Button>
        );
      })}
    </div>
  );
}
