export default {
  title: 'Uren',
  explanation:
    'Gewerkte uren zijn zonder pauzes. Klopt een tijd niet? Vraag een manager die te corrigeren.',
  emptyTitle: 'Nog geen diensten',
  emptyMessage: 'Start er een op het tabblad Dienst. Elke dienst komt hier te staan, met de uren.',
  older: 'Oudere diensten tonen',
  duration: '{{time}} uur',
  worked: 'Gewerkt',
  breaks: 'Pauzes',
  driven: 'Gereden',
  running: 'Loopt nog',
  corrected: 'Gecorrigeerd',
  forgotten: 'Automatisch gestopt',
  lost: {
    declined: 'Rit geweigerd',
    unanswered: 'Rit gemist: niet op tijd geaccepteerd',
    silent: 'Rit gemist: geen bereik',
  },
};
