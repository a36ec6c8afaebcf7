import { ChevronLeft, ChevronRight } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { Button } from '../common/Button.jsx';

/** A period's name between two arrows. `onStep` gets -1 or 1. Children go at the far end. */
export function Stepper({ name, isLast, onStep, children }) {
  return (
    <div className="flex flex-wrap items-center justify-between gap-2">
      <div className="flex items-center gap-2">
        <Button icon={ChevronLeft} label={t('reports.earlier')} onClick={() => onStep(-1)} />
        <h2 aria-live="polite" className="min-w-44 text-center font-semibold">
          {name}
        </h2>
        <Button
          icon={ChevronRight}
          label={t('reports.later')}
          disabled={isLast}
          onClick={() => onStep(1)}
        />
      </div>
      {children}
    </div>
  );
}
