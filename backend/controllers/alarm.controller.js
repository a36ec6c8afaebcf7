import { recordReplies } from './replies.js';

export function createAlarmController({ alarms, alarmResponses }) {
  const { changeAndShow } = recordReplies('alarm', alarmResponses.read);

  return {
    async raise(req, res) {
      res.json({ alarm: { id: await alarms.raise(req.user, req.input) } });
    },

    take: changeAndShow(alarmResponses.take),
    close: changeAndShow(alarmResponses.close),
  };
}
