import { LANGUAGES } from '@tyari/common/i18n.js';
import { MAX_LENGTH } from '@tyari/common/limits.js';
import { useId } from 'react';
import { Link } from 'react-router-dom';
import { t } from '../../services/i18n.js';
import { language } from '../../services/language.js';
import { RIDE_STATUS } from '../../utils/rideStatuses.js';
import { Button } from '../common/Button.jsx';
import { Control } from '../common/Control.jsx';
import { Notice } from '../common/Notice.jsx';

const LANGUAGE_NAMES = new Intl.DisplayNames(language, { type: 'language' });
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES.of(value) }));

function kindOf({ caller, callerQuery }) {
  if (!caller) return callerQuery.isLoading ? 'lookingUp' : 'unknown';
  if (caller.isLandline) return 'landline';
  if (caller.hasApp) return 'app';
  return caller.firstName ? 'known' : 'new';
}

/** A number that is still being typed is not yet a wrong one. */
function phoneError({ error, isLoading }, isSkipped) {
  if (error && (isSkipped || error.code !== 'invalid_phone')) return error.message;
  return isSkipped && !isLoading && t('booking.phoneMissing');
}

function OpenRides({ caller: { openRides, isLandline } }) {
  const link = openRides.length === 1 && (
    <Button small as={Link} to={`/rides/${openRides[0].id}`} replace>
      {t('common.openRide')}
    </Button>
  );
  const describe = ({ firstName, status }) =>
    t('booking.openRide', { name: firstName, status: RIDE_STATUS[status].label });

  return (
    <Notice tone={isLandline ? 'primary' : 'warning'} actions={link}>
      {openRides.map(describe).join(' ')}
    </Notice>
  );
}

export function CallerFields({ draft, missing }) {
  const { values, set, setPersonal, caller, callerQuery, isNameFixed, setIsTypingName } = draft;
  const guestList = useId();
  const kind = kindOf(draft);
  const field = (name) => ({
    name,
    value: values[name],
    onChange: ({ target }) => setPersonal(name, target.value),
  });

  return (
    <>
      <Control
        autoFocus
        type="tel"
        label={t('booking.phone')}
        maxLength={MAX_LENGTH.phone}
        hint={t(`booking.caller.${kind}`)}
        error={phoneError(callerQuery, missing === 'phone')}
        name="phone"
        value={values.phone}
        onChange={({ target }) => set({ phone: target.value })}
      />
      {caller?.openRides.length > 0 && <OpenRides caller={caller} />}
      <div className="flex flex-wrap gap-3 *:flex-1 *:basis-44">
        <Control
          label={kind === 'landline' ? t('booking.guest') : t('common.name')}
          maxLength={MAX_LENGTH.firstName}
          readOnly={isNameFixed}
          list={guestList}
          error={missing === 'firstName' && t('booking.nameMissing')}
          onFocus={() => setIsTypingName(true)}
          onBlur={() => setIsTypingName(false)}
          {...field('firstName')}
        />
        {!['landline', 'app'].includes(kind) && (
          <Control
            label={t('booking.language')}
            options={LANGUAGE_OPTIONS}
            {...field('language')}
          />
        )}
      </div>
      <datalist id={guestList}>
        {caller?.guests.map((name) => (
          <option key={name} value={name} />
        ))}
      </datalist>
    </>
  );
}
