import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const formatPhone = (phone) =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
