export default {
  days: 'Dagen',
  absent: 'Afwezig {{days}}',
  from: 'Eerste dag',
  to: 'Laatste dag',
  toHint: 'Laat leeg voor één dag.',
  add: {
    action: 'Afwezig melden',
    title: 'Afwezigheid van {{name}}',
    description:
      'Voor werktijden die op deze dagen beginnen wordt de chauffeur niet verwacht, en komt er geen melding.',
    done: 'Afwezigheid vastgelegd.',
  },
  remove: {
    action: 'Afwezigheid intrekken',
    title: 'Afwezigheid van {{name}} intrekken',
    description: 'Op deze dagen wordt de chauffeur weer op de gewone werktijden verwacht.',
    done: 'Afwezigheid ingetrokken.',
  },
};
