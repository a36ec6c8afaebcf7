/** An SmsSender that sends nothing. It keeps each number's last code and tells `onSms`. */
export function createFakeSmsSender(onSms = () => {}) {
  const lastTexts = new Map();
  return {
    async send(sms) {
      lastTexts.set(sms.to, sms.text);
      onSms(sms);
    },
    lastText: (phone) => lastTexts.get(phone),
    lastCode: (phone) => lastTexts.get(phone)?.match(/\d{6}/)[0],
  };
}
