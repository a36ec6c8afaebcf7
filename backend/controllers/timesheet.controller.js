import { downloadLanguageOf } from '../utils/translate.js';
import { nameOfDays, pageOf, recordReplies } from './replies.js';

export const createTimesheetController = ({ timesheets }) => ({
  list: pageOf('shifts', timesheets.list),
  correct: recordReplies('shift', timesheets.read).changeAndShow(timesheets.correct),

  async exportWorkbook(req, res) {
    const language = downloadLanguageOf(req, req.user);
    const { file, ...days } = await timesheets.workbook(req.user, req.input, language);
    res.attachment(`tyari-shifts-${nameOfDays(days)}.xlsx`).send(file);
  },

  async listOwn(req, res) {
    const { rows, nextCursor } = await timesheets.listOwn(req.user.id, req.input.cursor);
    res.json({ shifts: rows, nextCursor });
  },
});
