import { plusDays } from '@tyari/common/cityTime.js';
import { today } from '../../services/serverClock.js';
import { Button } from '../common/Button.jsx';
import { TypedFilter } from '../common/Filters.jsx';

const presets = (day) => ({
  Today: { from: day, to: day },
  Yesterday: { from: plusDays(day, -1), to: plusDays(day, -1) },
  'Last 7 days': { from: plusDays(day, -6), to: day },
});

/** Moving one end past the other takes the other along. */
export function DayRange({ days: { from, to }, onChange }) {
  const input = { type: 'date', max: today(), className: 'w-38' };

  return (
    <div className="flex flex-wrap items-end gap-2">
      <TypedFilter
        {...input}
        label="From"
        value={from}
        onChange={(day) => day && onChange({ from: day, to: day > to ? day : to })}
      />
      <TypedFilter
        {...input}
        label="To"
        value={to}
        onChange={(day) => day && onChange({ from: day < from ? day : from, to: day })}
      />
      {Object.entries(presets(today())).map(([label, days]) => {
        const isChosen = days.from === from && days.to === to;
        return (
          <Button
            key={label}
            aria-pressed={isChosen}
            variant={isChosen ? 'chosen' : 'outline'}
            onClick={() => onChange(days)}
          >
            {label}
          </Button>
        );
      })}
    </div>
  );
}
