import classNames from 'classnames';
import { Check, Undo2 } from 'lucide-react';
import { toastFailure } from '../../services/changes.js';
import { t } from '../../services/i18n.js';
import { Button } from '../common/Button.jsx';
import { TwoLines } from '../common/cells.jsx';
import { markFeedback } from './feedbackForms.js';

/** Whether feedback is handled, and the one click that changes it, unless `onHandle` takes over. */
export function FollowUp({ rating: { rideId, handledAt, handledByName }, onHandle, className }) {
  const toggle = () => markFeedback(rideId, { handled: !handledAt }).catch(toastFailure);

  // One button serves both states, so that it keeps the keyboard's focus.
  return (
    <div className={classNames('flex items-center justify-between gap-2 text-sm', className)}>
      {handledAt && (
        <TwoLines second={handledByName && t('feedback.handledBy', { name: handledByName })}>
          <span className="font-semibold text-success-text">{t('feedback.handled')}</span>
        </TwoLines>
      )}
      <Button
        small
        {...(handledAt
          ? { variant: 'quiet', icon: Undo2, label: t('feedback.reopen'), onClick: toggle }
          : { icon: Check, children: t('feedback.markHandled'), onClick: onHandle ?? toggle })}
      />
    </div>
  );
}
