import { createI18n } from '@tyari/common/i18n.js';
import enAccount from '@tyari/common/locales/en/account.js';
import enAlarm from '@tyari/common/locales/en/alarm.js';
import enApp from '@tyari/common/locales/en/app.js';
import enAuth from '@tyari/common/locales/en/auth.js';
import enDriver from '@tyari/common/locales/en/driver.js';
import enMessages from '@tyari/common/locales/en/messages.js';
import enHours from '@tyari/common/locales/en/hours.js';
import enReservations from '@tyari/common/locales/en/reservations.js';
import enRider from '@tyari/common/locales/en/rider.js';
import nlAccount from '@tyari/common/locales/nl/account.js';
import nlAlarm from '@tyari/common/locales/nl/alarm.js';
import nlApp from '@tyari/common/locales/nl/app.js';
import nlAuth from '@tyari/common/locales/nl/auth.js';
import nlDriver from '@tyari/common/locales/nl/driver.js';
import nlMessages from '@tyari/common/locales/nl/messages.js';
import nlHours from '@tyari/common/locales/nl/hours.js';
import nlReservations from '@tyari/common/locales/nl/reservations.js';
import nlRider from '@tyari/common/locales/nl/rider.js';
import { phoneLanguage } from '../platform/phoneLanguage.js';
import { selectChosenLanguage } from '../store/deviceSlice.js';
import { watchStore } from '../store/watchStore.js';

const WORDS = {
  en: {
    app: enApp,
    auth: enAuth,
    account: enAccount,
    rider: enRider,
    driver: enDriver,
    hours: enHours,
    messages: enMessages,
    alarm: enAlarm,
    reservations: enReservations,
  },
  nl: {
    app: nlApp,
    auth: nlAuth,
    account: nlAccount,
    rider: nlRider,
    driver: nlDriver,
    hours: nlHours,
    messages: nlMessages,
    alarm: nlAlarm,
    reservations: nlReservations,
  },
};

/** Speaks the language chosen in Account, or else the phone's. */
export function createAppI18n({ store }) {
  const i18n = createI18n(WORDS, phoneLanguage());
  watchStore(store, selectChosenLanguage, (chosen) =>
    i18n.changeLanguage(chosen ?? phoneLanguage()),
  );
  return i18n;
}
