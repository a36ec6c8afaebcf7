export default {
  rider: {
    sending: 'We proberen de centrale te waarschuwen…',
    sent: 'De centrale is gewaarschuwd.',
    refused: 'De centrale kon niet worden gewaarschuwd. Bel de centrale.',
  },
  driver: {
    ready: 'Stil alarm: houd {{seconds}} seconden vast',
    waiting: 'Stil alarm: wacht op verzending',
    sent: 'Stil alarm: verzonden',
    hint: 'In gevaar? Houd het schild bovenaan {{seconds}} seconden vast om de centrale stil te waarschuwen. Een vinkje erop betekent dat je alarm is aangekomen.',
  },
};
