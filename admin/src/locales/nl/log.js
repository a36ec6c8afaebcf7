export default {
  title: 'Logboek',
  subtitle: 'Wie van de centrale wat heeft gewijzigd, nieuwste eerst.',
  when: 'Wanneer',
  who: 'Wie',
  what: 'Wat',
  changes: 'Wijzigingen',
  anyone: 'Iedereen',
  anything: 'Alles',
  commandLine: 'Opdrachtregel',
  empty: {
    title: 'Nog geen wijzigingen',
    hint: 'Elke wijziging in dit beheer komt hier te staan.',
  },
  field: {
    active: 'Ingeschakeld',
    outline: 'Omtrek',
  },
  value: {
    none: 'geen',
    on: 'ja',
    off: 'nee',
    reshaped: 'aangepast',
  },
  action: {
    ride: {
      cancel: 'Rit geannuleerd',
      pay: 'Betaling vastgelegd',
      charge_after_cancel: 'Betaling voor een geannuleerde rit vastgelegd',
      settle: 'Betaling behouden',
      refund: 'Betaling gemarkeerd als terugbetaald',
    },
    feedback: {
      handled: 'Feedback afgehandeld',
      reopened: 'Feedback heropend',
    },
    driver: {
      created: 'Chauffeur toegevoegd',
      updated: 'Chauffeur bewerkt',
      photo_changed: 'Foto van chauffeur gewijzigd',
      photo_removed: 'Foto van chauffeur verwijderd',
      shift_ended: 'Dienst gestopt',
      deactivated: 'Chauffeur gedeactiveerd',
      reactivated: 'Chauffeur opnieuw geactiveerd',
      released: 'Gegevens van chauffeur gewist',
    },
    vehicle: {
      created: 'Voertuig toegevoegd',
      updated: 'Voertuig bewerkt',
      retired: 'Voertuig buiten gebruik gesteld',
      restored: 'Voertuig weer in gebruik genomen',
    },
    area: {
      created: 'Servicegebied toegevoegd',
      updated: 'Servicegebied gewijzigd',
      deleted: 'Servicegebied verwijderd',
    },
    settings: {
      updated: 'Instellingen gewijzigd',
    },
    account: {
      created: 'Beheeraccount toegevoegd',
      deactivated: 'Beheeraccount gedeactiveerd',
      reactivated: 'Beheeraccount opnieuw geactiveerd',
    },
  },
};
