import { changeOnly, recordReplies } from './replies.js';

export const createAreaController = ({ areas }) => ({
  create: recordReplies('area', areas.read).createAndShow(areas.create),
  remove: changeOnly(areas.remove),

  async list(req, res) {
    res.json({ areas: await areas.list() });
  },

  async update(req, res) {
    res.json({ area: await areas.update(req.user, req.input) });
  },

  readFile(req, res) {
    res.json(areas.readFile(req.input.file));
  },
});
