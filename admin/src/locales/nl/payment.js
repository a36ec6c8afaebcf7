export default {
  title: 'Betaling',
  chargedAt: 'Afgerekend op',
  reference: 'Autorisatiecode',
  download: 'Bon downloaden',
  unpaid: 'Onbetaald',
  notCharged: 'Niet afgerekend',
  declined:
    'De kaart is om {{time}} geweigerd. Heeft de passagier geen andere kaart, annuleer dan de rit. Die telt dan als onbetaald.',
  chargedAfterCancel: 'Deze rit is geannuleerd, maar er is {{amount}} afgerekend.',
  state: {
    taken: 'Betaald',
    unresolved: 'Behouden of terugbetalen',
    settled: 'Behouden',
    refunded: 'Terugbetaald',
  },
  record: {
    action: 'Betaling vastleggen',
    title: 'Betaling van {{amount}} vastleggen',
    completes:
      'Doe dit alleen als je de terminalbon voor dat bedrag hebt. De rit wordt voltooid en de passagier krijgt een bon.',
    staysCancelled:
      'Doe dit alleen als je de terminalbon voor dat bedrag hebt. De rit blijft geannuleerd. Daarna behoud je de betaling of betaal je terug.',
    referenceHint: 'Optioneel. De laatste {{digits}} cijfers, niet die van het kaartnummer.',
    referenceInvalid: 'Vul {{digits}} cijfers in of laat dit leeg.',
    date: 'Datum op de terminalbon',
    dateHint: 'De omzet telt voor deze dag.',
    time: 'Tijd op de terminalbon',
    inFuture: 'Dat tijdstip ligt in de toekomst.',
    beforeBooking: 'De rit is pas geboekt op {{moment}}.',
    done: 'De betaling is vastgelegd op {{moment}}.',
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
    action: 'Markeren als terugbetaald',
    title: '{{amount}} markeren als terugbetaald?',
    description:
      'Tyari maakt geen geld over, dus betaal eerst terug op de terminal. Het bedrag gaat dan van de omzet van vandaag af.',
    done: 'Gemarkeerd als terugbetaald.',
  },
};
