import { trackGpx } from '../views/track.view.js';
import { changeOnly } from './replies.js';

export const createTrackController = ({ trackAlerts, tracks }) => ({
  addLateFixes: changeOnly(tracks.addLateFixes),
  markAlertChecked: changeOnly(trackAlerts.markChecked),

  async show(req, res) {
    res.json(await tracks.read(req.user, req.input.id));
  },

  async exportGpx(req, res) {
    const { id } = req.input;
    const track = await tracks.read(req.user, id, { isExport: true });
    res.attachment(`tyari-ride-${id}.gpx`).send(trackGpx(id, track));
  },

  async listAlerts(req, res) {
    res.json({ alerts: await trackAlerts.listOf(req.input.id) });
  },
});
