import { MAX_LENGTH } from '@tyari/common/limits.js';
import classNames from 'classnames';
import { X } from 'lucide-react';
import { useEffect, useEffectEvent, useState } from 'react';
import { t } from '../../services/i18n.js';
import { Button } from './Button.jsx';
import { Control } from './Control.jsx';
import { DayFilter } from './DayFilter.jsx';

const TYPING_PAUSE_MS = 300;

/** Passes on what is typed only after a pause, and follows a value that changes from outside. */
function SearchFilter({ value, onChange, ...control }) {
  const [draft, setDraft] = useState(null);
  const passOn = useEffectEvent(() => {
    onChange(draft);
    setDraft(null);
  });

  useEffect(() => {
    if (draft === null) return undefined;
    const timer = setTimeout(passOn, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  return (
    <Control
      {...control}
      className="max-w-md flex-1 basis-72"
      maxLength={MAX_LENGTH.search}
      value={draft ?? value}
      onChange={({ target }) => setDraft(target.value)}
    />
  );
}

function Filter({ any, options = [], onChange, ...control }) {
  if (control.type === 'date') return <DayFilter {...control} onChange={onChange} />;
  if (control.type === 'search') return <SearchFilter {...control} onChange={onChange} />;

  return (
    <Control
      {...control}
      className="filter-width"
      options={[{ value: '', label: any }, ...options]}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}

/** The row above a table. A drop-down's `any` is the wording of its unset choice. */
export function Filters({ filters, className }) {
  return (
    <div role="search" className={classNames('flex flex-wrap items-end gap-3 p-4', className)}>
      {filters.fields.map(({ name, ...field }) => (
        <Filter
          key={name}
          {...field}
          value={filters.values[name] ?? ''}
          onChange={(value) => filters.set({ [name]: value })}
        />
      ))}
      {Object.keys(filters.values).length > 0 && (
        <Button variant="quiet" icon={X} onClick={filters.clear}>
          {t('table.filter.clear')}
        </Button>
      )}
    </div>
  );
}
