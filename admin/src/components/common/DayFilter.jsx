import { useState } from 'react';
import { t } from '../../services/i18n.js';
import { formatTypedDay } from '../../utils/format.js';
import { parseDay } from '../../utils/parse.js';
import { Control } from './Control.jsx';

// "10-03-20" is a date, but more likely half of "10-03-2027".
const isFinished = (text) => text === '' || /\d{4}/.test(text);

/** A day that applies as soon as it is typed in full, or else on Enter or on leaving the field. */
export function DayFilter({ value, onChange, ...control }) {
  const [draft, setDraft] = useState(null);
  if (draft?.isRefused && draft.over !== value) setDraft(null);

  /** Tells whether the text could be read. */
  function apply(text) {
    const day = text.trim() && parseDay(text);
    if (day !== null && day !== value) onChange(day);
    return day !== null;
  }

  function type(text) {
    setDraft({ text });
    if (isFinished(text)) apply(text);
  }

  const finish = (text) => setDraft(apply(text) ? null : { text, isRefused: true, over: value });

  return (
    <Control
      {...control}
      type="date"
      className="filter-width"
      day={parseDay(value)}
      value={draft?.text ?? formatTypedDay(value)}
      error={draft?.isRefused && t('form.date.invalid')}
      onChange={({ target }) => type(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && draft && finish(draft.text)}
      onBlur={() => draft && finish(draft.text)}
      onPick={finish}
    />
  );
}
