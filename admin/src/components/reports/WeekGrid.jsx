import classNames from 'classnames';
import { CalendarClock } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { formatDay, formatHour } from '../../utils/format.js';
import { Blank } from '../common/Blank.jsx';
import { HourCell, LEGEND } from './HourCell.jsx';

const isUsed = ({ booked, carsRostered, carsWorking }) => booked || carsRostered || carsWorking;
const distinct = (hours, field) => [...new Set(hours.map((hour) => hour[field]))];

/** Days across and hours down, like a calendar. An hour in which nothing happened all week is left out. */
export function WeekGrid({ hours }) {
  const usedHours = distinct(hours.filter(isUsed), 'hour').sort((one, other) => one - other);
  if (usedHours.length === 0) {
    return (
      <Blank
        icon={CalendarClock}
        title={t('reports.week.empty.title')}
        hint={t('reports.week.empty.hint')}
      />
    );
  }

  return (
    <>
      <ul className="flex flex-wrap gap-x-4 gap-y-1 px-4 pb-3 text-xs text-text-muted">
        {LEGEND.map(({ label, look }) => (
          <li key={label} className="flex items-center gap-1.5">
            <span className={classNames('w-4 rounded-xs', look)} />
            {label}
          </li>
        ))}
      </ul>
      <table
        aria-label={t('reports.week.heading')}
        className="w-full table-fixed border-separate border-spacing-0.5 px-1 pb-3 text-xs sm:px-3"
      >
        <thead>
          <tr>
            <td className="w-9 sm:w-11" />
            {distinct(hours, 'day').map((day) => (
              <th key={day} scope="col" className="pb-1 font-semibold">
                {formatDay(day, 'EEEEEE d')}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {usedHours.map((hour) => (
            <tr key={hour}>
              <th scope="row" className="text-left font-normal text-text-muted tabular-nums">
                {formatHour(hour)}
              </th>
              {hours
                .filter((figures) => figures.hour === hour)
                .map((figures) => (
                  <td key={figures.day} className="p-0">
                    {isUsed(figures) ? <HourCell figures={figures} /> : null}
                  </td>
                ))}
            </tr>
          ))}
        </tbody>
      </table>
    </>
  );
}
