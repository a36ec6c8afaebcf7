import escapeHtml from 'escape-html';
import { groupBy } from '../../utils/groupBy.js';
import { carAccess } from './roadNetwork.js';

// XML has no way to write most control characters.
const escaped = (text) => escapeHtml(text.replace(/\p{Cc}/gu, ' '));

const tagsXml = (tags = {}) =>
  Object.entries(tags)
    .map(([key, value]) => `<tag k="${escaped(key)}" v="${escaped(value)}"/>`)
    .join('');

/** Valhalla knows a private barrier in only some of the ways that it can be tagged. */
const withPlainGate = (tags) =>
  tags.barrier && ['private', 'permit', 'residents'].includes(carAccess(tags))
    ? { barrier: 'gate', access: 'private' }
    : tags;

/** A turn restriction's members under their new ids, or null if one is not in the network. */
function renumbered(members, stretchesByWay) {
  const stretchesOf = ({ ref }) => stretchesByWay.get(ref) ?? [];
  const viaNodes = members
    .filter(({ role }) => role === 'via')
    .flatMap((via) =>
      via.type === 'node' ? via.ref : stretchesOf(via).flatMap(({ refs }) => refs),
    );
  const touchesVia = ({ refs }) => viaNodes.some((id) => refs.includes(id));
  const found = members.map((member) =>
    member.type === 'way'
      ? { ...member, ref: stretchesOf(member).find(touchesVia)?.newId }
      : member,
  );
  return found.every(({ ref }) => ref !== undefined) ? found : null;
}

/** The road network and its turn restrictions as lines of OpenStreetMap XML, for Valhalla. */
export function* networkXml(network, { taggedNodes, relations, positionOf }) {
  // One way may have become several stretches, so each gets an id of its own.
  const stretches = network.map((stretch, at) => ({ ...stretch, newId: at + 1 }));
  const stretchesByWay = groupBy(stretches, ({ id }) => id);
  const tagsByNode = new Map(taggedNodes.map(({ id, tags }) => [id, withPlainGate(tags)]));

  yield '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n';
  for (const id of Float64Array.from(new Set(network.flatMap(({ refs }) => refs))).sort()) {
    const [lng, lat] = positionOf(id).map((degrees) => degrees.toFixed(7));
    yield `<node id="${id}" lat="${lat}" lon="${lng}">${tagsXml(tagsByNode.get(id))}</node>\n`;
  }
  for (const { newId, refs, tags } of stretches) {
    yield `<way id="${newId}">${refs.map((id) => `<nd ref="${id}"/>`).join('')}${tagsXml(tags)}</way>\n`;
  }
  for (const { id, members, tags } of relations.filter(({ tags }) => tags.type === 'restriction')) {
    const parts = renumbered(members, stretchesByWay)?.map(
      ({ type, ref, role }) => `<member type="${type}" ref="${ref}" role="${escaped(role)}"/>`,
    );
    if (parts) yield `<relation id="${id}">${parts.join('')}${tagsXml(tags)}</relation>\n`;
  }
  yield '</osm>\n';
}
