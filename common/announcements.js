export const AUDIENCES = ['drivers', 'riders'];
export const ANNOUNCEMENT = { mostCharacters: 160, leastMinutes: 5, mostMinutes: 7 * 24 * 60 };

/** Ops may write only one language, and then everyone reads that one. */
export const announcementText = (announcement, language) =>
  announcement[language] ?? announcement.en ?? announcement.nl;
