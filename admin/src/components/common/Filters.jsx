import { MAX_LENGTH } from '@tyari/common/limits.js';
import classNames from 'classnames';
import { X } from 'lucide-react';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from './Button.jsx';
import { Control } from './Control.jsx';

const TYPING_PAUSE_MS = 300;

// A half-typed date reads as blank, and its year passes through 0002, 0020 and 0202.
const isHalfTyped = ({ type, value, validity }) =>
  validity.badInput || (type === 'date' && value.startsWith('0'));

/** Passes on what is typed only after a pause, and follows a value that changes from outside. */
export function TypedFilter({ value, onChange, ...control }) {
  const [draft, setDraft] = useState(null);
  const passOn = useEffectEvent(() => {
    onChange(draft.text);
    setDraft(null);
  });

  useEffect(() => {
    if (!draft || draft.isHalfTyped) return undefined;
    const timer = setTimeout(passOn, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  return (
    <Control
      {...control}
      maxLength={MAX_LENGTH.search}
      value={draft?.text ?? value}
      onChange={({ target }) => setDraft({ text: target.value, isHalfTyped: isHalfTyped(target) })}
      onBlur={() => draft?.isHalfTyped && setDraft(null)}
    />
  );
}

/** The row above a table. A drop-down's `any` is the wording of its unset choice. */
export function Filters({ filters, className }) {
  return (
    <div role="search" className={classNames('flex flex-wrap items-end gap-3 p-4', className)}>
      {filters.fields.map(({ name, any, options = [], ...control }) =>
        any ? (
          <Control
            key={name}
            {...control}
            className="w-44"
            options={[{ value: '', label: any }, ...options]}
            value={filters.values[name] ?? ''}
            onChange={(event) => filters.set({ [name]: event.target.value })}
          />
        ) : (
          <TypedFilter
            key={name}
            {...control}
            className={control.type === 'search' ? 'max-w-md flex-1 basis-72' : 'w-38'}
            value={filters.values[name] ?? ''}
            onChange={(value) => filters.set({ [name]: value })}
          />
        ),
      )}
      {Object.keys(filters.values).length > 0 && (
        <Button variant="quiet" icon={X} onClick={filters.clear}>
          Clear
        </Button>
      )}
    </div>
  );
}
