export default {
  title: 'Betaling',
  chargedAt: 'Afgerekend op',
  reference: 'Autorisatiecode',
  download: 'Bon downloaden',
  downloadNumber: '{{number}} downloaden',
  thisPayment: 'deze betaling',
  net: 'Per saldo betaald',
  owed: 'De passagier moet nog {{amount}} betalen voor deze rit. Lag het aan ons, scheld de ritprijs dan kwijt.',
  notCharged: 'Niet afgerekend',
  declined:
    'De kaart is om {{time}} geweigerd. Heeft de passagier geen andere kaart, annuleer dan de rit. Die telt dan als onbetaald.',
  chargedAfterCancel: 'Deze rit is geannuleerd, maar er is {{amount}} afgerekend.',
  state: {
    taken: 'Betaald',
    unresolved: 'Behouden of terugbetalen',
    settled: 'Behouden',
    refunded: 'Terugbetaald',
    reversed: 'Teruggedraaid',
  },
  later: { refunded: 'Betaald, later terugbetaald', reversed: 'Later teruggedraaid' },
  kind: {
    charge: 'Kaartbetaling',
    overcharge: 'Te veel afgerekend',
    undercharge: 'Te weinig afgerekend',
    refund: 'Terugbetaling',
    reversal: 'Teruggedraaid',
    unpaid: 'Onbetaald',
    waived: 'Kwijtgescholden',
  },
  reason: {
    missing: 'Geef een reden.',
    onCreditNote: 'De passagier en de boekhouder lezen dit op de creditnota.',
    inBooks: 'De boekhouder leest dit. De passagier niet.',
  },
  record: {
    action: 'Betaling vastleggen',
    title: 'Betaling van {{amount}} vastleggen',
    onlyWithSlip: 'Doe dit alleen als je de terminalbon voor dat bedrag hebt.',
    effect: 'De rit wordt voltooid en de passagier krijgt een bon.',
    effect_completed: 'De passagier krijgt een nieuwe bon.',
    effect_cancelled: 'De rit blijft geannuleerd. Daarna behoud je de betaling of betaal je terug.',
    referenceHint: 'Optioneel. De laatste {{digits}} cijfers, niet die van het kaartnummer.',
    referenceInvalid: 'Vul {{digits}} cijfers in of laat dit leeg.',
    date: 'Datum op de terminalbon',
    dateHint: 'De omzet telt voor deze dag.',
    time: 'Tijd op de terminalbon',
    beforeBooking: 'De rit is pas geboekt op {{moment}}.',
    done: 'De betaling is vastgelegd op {{moment}}.',
    otherTime:
      'Deze betaling was al vastgelegd op {{moment}}. Om dat te wijzigen draait een manager haar terug en legt haar opnieuw vast.',
    otherReference:
      'Deze betaling was al vastgelegd, met code {{stored}}. Je code {{typed}} staat in de tijdlijn. Controleer op de terminal of er dubbel is afgerekend.',
  },
  settle: {
    action: 'Behouden',
    title: 'De {{amount}} behouden?',
    description:
      'Behoud de betaling als de passagier de rit wel heeft gemaakt. Ze blijft in de omzet.',
    done: 'Betaling behouden.',
  },
  refund: {
    action: 'Terugbetaling vastleggen',
    title: 'Terugbetaling vastleggen',
    description:
      'Tyari maakt geen geld over, dus betaal eerst terug op de terminal van {{plate}}. De passagier krijgt een creditnota.',
    amount: 'Terugbetaald bedrag (USD)',
    most: 'Hoogstens {{amount}}.',
    beforeCharge: 'Er is pas afgerekend op {{moment}}.',
    done: 'Terugbetaling van {{amount}} vastgelegd, met creditnota {{number}}.',
  },
  slipAmount: {
    action: 'Verkeerd bedrag noteren',
    title: 'De terminal rekende een ander bedrag af',
    description:
      'De dag klopt dan met de terminal. De ritprijs en de bon blijven gelijk. Betaalde de passagier te veel, betaal dat dan hierna terug.',
    amount: 'Bedrag op de terminalbon (USD)',
    now: 'De betaling telt nu als {{amount}}.',
    submit: 'Bedrag noteren',
  },
  reverse: {
    action: 'Betaling terugdraaien',
    title: 'De betaling van {{amount}} terugdraaien?',
    description:
      'Alleen voor een betaling die de terminal nooit heeft verwerkt. Ze gaat van haar eigen dag af, een creditnota laat de bon vervallen en de rit telt als onbetaald.',
    description_replacedCar:
      'Alleen voor een betaling die de terminal nooit heeft verwerkt. Die gaat van haar eigen dag af.',
    done: 'Betaling teruggedraaid.',
  },
  waive: {
    action: 'Kwijtschelden',
    title: 'De ritprijs van {{amount}} kwijtschelden?',
    description:
      'De passagier is dan niets verschuldigd, en de dagafsluiting toont dit apart van onbetaalde ritten. Je kunt dit niet ongedaan maken.',
    done: 'Ritprijs kwijtgescholden.',
  },
};
