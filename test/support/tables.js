/** Every row as text, by table. The planning lease changes by itself, so it is left out. */
export async function dumpTables({ db }) {
  const tables = await db.sql(
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'planning_lease'`,
  );
  const dumps = await db.sql(
    tables
      .map(
        ({ name }) =>
          `SELECT '${name}' AS name, string_agg(t::text, ' ' ORDER BY t::text) AS text FROM ${name} t`,
      )
      .join(' UNION ALL '),
  );
  return Object.fromEntries(dumps.map(({ name, text }) => [name, text ?? '']));
}
