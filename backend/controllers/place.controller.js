import { translatorOf } from '../utils/translate.js';

export const createPlaceController = ({ places }) => ({
  async search(req, res) {
    const { q, lat, lng } = req.input;
    const near = lat === undefined ? undefined : { lat, lng };
    const { hasUnreadLink, ...found } = await places.search(q, near);
    const hint = hasUnreadLink && {
      problem: 'short_link',
      message: translatorOf(req)('errors.short_link'),
    };
    res.json({ ...found, ...hint });
  },

  async nameSpot(req, res) {
    res.json({ place: await places.nameSpot(req.input) });
  },

  async listRecent(req, res) {
    res.json({ places: await places.recent(req.user.id) });
  },

  async listSaved(req, res) {
    res.json({ savedPlaces: await places.listSaved(req.user.id) });
  },

  async save(req, res) {
    res.json({ savedPlace: await places.save(req.user.id, req.input) });
  },

  async edit(req, res) {
    res.json({ savedPlace: await places.edit(req.user.id, req.input) });
  },

  async remove(req, res) {
    await places.remove(req.user.id, req.input.id);
    res.sendStatus(204);
  },
});
