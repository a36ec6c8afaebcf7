export default {
  title: 'Inloggen',
  subtitle: 'Log in om het wagenpark te beheren.',
  phoneHint: 'Je krijgt een code per sms. Begin met + voor een nummer buiten Suriname.',
  send: 'Code versturen',
  code: 'Code',
  codeIncomplete: 'Vul de {{digits}} cijfers uit de sms in.',
  sent: 'Per sms verstuurd naar {{phone}}.',
  notSent: {
    resend_too_soon:
      'Er is geen nieuwe code verstuurd: voor {{phone}} is er nog geen minuut geleden een aangevraagd. Vul die in als je hem nog niet hebt gebruikt, of wacht op een nieuwe poging.',
    sms_failed:
      'De sms naar {{phone}} is niet verstuurd. Vraag een nieuwe code aan. Komt de eerste toch, dan werkt hij.',
  },
  changeNumber: 'Nummer wijzigen',
  resend: 'Nieuwe code sturen',
  resendIn: 'Nieuwe code over {{seconds}} s',
};
