import { changeOnly, changeRide } from './replies.js';

export const createMessageController = ({
  announcements,
  nextShift,
  rideMessages,
  rideReader,
}) => ({
  sendPreset: changeRide(rideReader, rideMessages.send),
  endAnnouncement: changeOnly(announcements.end),

  async showAnnouncement(req, res) {
    res.json({ announcement: await announcements.currentFor(req.user) });
  },

  async listAnnouncements(req, res) {
    res.json({ announcements: await announcements.list() });
  },

  async announce(req, res) {
    res.json({ announcement: await announcements.publish(req.user, req.input) });
  },

  async showCarsExpected(req, res) {
    res.json({ expectedAt: await nextShift.carsExpectedAt() });
  },
});
