export default {
  open: 'Pagina van de passagier openen',
  openNamed: 'Pagina van {{name}} openen',
  closed: 'Gesloten',
  dormant: 'Lang niet gebruikt',
  since: {
    rider: 'Passagier sinds {{date}}',
    guest: 'Gast op dit vaste nummer sinds {{date}}',
  },
  count: {
    completed: 'Voltooide ritten',
    cancelled: 'Geannuleerd met chauffeur',
    noShows: 'Niet verschenen',
    unpaid: 'Onbetaalde ritten',
  },
  state: {
    blocked: 'Geblokkeerd sinds {{date}}:',
    waiting:
      'Na veel annuleringen kan deze passagier tot {{time}} niet boeken in de app. Jij kunt wel een rit boeken.',
    dormant:
      'Niet gebruikt sinds {{date}}, dus het nummer kan nu van iemand anders zijn. Vertel een beller niets van deze pagina voordat duidelijk is dat het account van die beller is.',
    numberLost:
      'Op {{date}} gesloten door wie het nummer nu heeft, nadat het lang niet was gebruikt. Tot het is gewist, geef je het met Nummer wijzigen terug aan de eigenaar.',
    closed: 'Op {{date}} gesloten. De gegevens worden nog gewist.',
  },
  reason: 'Reden',
  reasonHint: 'De reden komt bij de notities. De passagier ziet die nooit.',
  reasonMissing: 'Geef een reden.',
  block: {
    action: 'Blokkeren',
    title: 'Deze passagier blokkeren?',
    description: 'Boeken kan dan niet meer, in de app of per telefoon. Een lopende rit gaat door.',
    done: 'Passagier geblokkeerd.',
  },
  unblock: {
    action: 'Deblokkeren',
    title: 'Deze passagier deblokkeren?',
    description: 'Boeken kan dan meteen weer.',
    done: 'Passagier gedeblokkeerd.',
  },
  number: {
    action: 'Nummer wijzigen',
    title: 'Nummer van de passagier wijzigen',
    description:
      'De code bewijst alleen het nieuwe nummer. Ga eerst na of het account van de beller is: vraag waar de laatste ritten heen gingen. De passagier wordt daarna overal uitgelogd.',
    label: 'Nieuw mobiel nummer',
    askCode: 'Vraag de passagier om de code die naar {{phone}} is gestuurd.',
    replaces: 'Als je doorgaat, wordt dat andere account verwijderd, met de adressen en ritten.',
    replace: 'Ander account verwijderen',
    done: 'Nummer gewijzigd.',
  },
  close: {
    action: 'Wissen op verzoek',
    title: 'Dit account sluiten en wissen?',
    description:
      'Alleen als de passagier erom vraagt. Die wordt uitgelogd en binnen het uur gewist, of na {{days}} dagen als er nog iets loopt. Dit kan niet ongedaan worden gemaakt.',
    done: 'Account gesloten.',
  },
  alert: {
    many_cancellations: '{{count}} annuleringen in een half uur',
    codes_capped: {
      day: 'De daglimiet voor inlogcodes is bereikt',
      abroad: 'De daglimiet voor codes naar het buitenland is bereikt',
      country: 'De daglimiet voor codes naar {{country}} is bereikt',
      address: 'Eén netwerk heeft zijn limiet voor inlogcodes bereikt',
    },
  },
};
