import { downloadLanguageOf } from '../utils/translate.js';
import { nameOfDays, pageOf } from './replies.js';

export function createDayCloseController({ dayClose }) {
  const exportAs = (kind, extension) => async (req, res) => {
    const language = downloadLanguageOf(req, req.user);
    const { file, ...days } = await dayClose.exportEntries(req.user, req.input, { kind, language });
    res.attachment(`tyari-takings-${nameOfDays(days)}.${extension}`).send(file);
  };

  return {
    listTakings: pageOf('takings', dayClose.takings),
    listEntries: pageOf('entries', dayClose.entries),
    exportCsv: exportAs('dayCloseCsv', 'csv'),
    exportWorkbook: exportAs('dayCloseWorkbook', 'xlsx'),
  };
}
