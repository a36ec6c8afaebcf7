import { changeOnly } from './replies.js';

export const createAreaController = ({ areas }) => ({
  remove: changeOnly(areas.remove),

  async list(req, res) {
    res.json({ areas: await areas.list() });
  },

  async create(req, res) {
    res.json({ area: await areas.read(await areas.create(req.user, req.input)) });
  },

  async update(req, res) {
    res.json({ area: await areas.update(req.user, req.input) });
  },

  readFile(req, res) {
    res.json(areas.readFile(req.input.file));
  },
});
