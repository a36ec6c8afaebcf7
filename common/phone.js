import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** An E.164 number, grouped as its country writes it. Anything else comes back as it is. */
export const formatPhone = (phone) =>
  phone && (parsePhoneNumberFromString(phone, { extract: false })?.formatInternational() ?? phone);
