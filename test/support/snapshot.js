// Rebuilding or altering a table changes these ids.
const SCHEMA_IDS = `
  SELECT string_agg(oid::text, ' ' ORDER BY oid) AS ids FROM (
    SELECT oid FROM pg_class WHERE relnamespace = 'public'::regnamespace
    UNION SELECT oid FROM pg_constraint WHERE connamespace = 'public'::regnamespace
  ) objects`;

const TABLES_THAT_REFUSE_DELETES = `
  SELECT event_object_table AS name FROM information_schema.triggers
  WHERE event_manipulation = 'DELETE'`;

const RESTART_SEQUENCES = 'SELECT setval(seqrelid, seqstart, false) FROM pg_sequence';

const schemaIdsOf = async (client) => (await client.query(SCHEMA_IDS)).rows[0].ids;

/** Notes what a freshly migrated database holds. Putting that back is far quicker than migrating. */
export async function takeSnapshot(client) {
  const found = await client.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const tables = found.rows.map(({ tablename }) => tablename);
  const contents = tables.map((table) => `(SELECT json_agg(t)::text FROM ${table} t) AS ${table}`);
  const [rowsOf] = (await client.query(`SELECT ${contents}`)).rows;
  const guarded = (await client.query(TABLES_THAT_REFUSE_DELETES)).rows.map(({ name }) => name);

  const refill = (table) => `
    INSERT INTO ${table}
    SELECT * FROM json_populate_recordset(NULL::${table}, ${client.escapeLiteral(rowsOf[table])})`;
  const statements = [
    // Triggers keep receipts and ledger entries from being deleted.
    ...guarded.map((table) => `ALTER TABLE ${table} DISABLE TRIGGER USER`),
    // In one statement, so that no foreign key stands in the way.
    `WITH ${tables.map((table) => `no_${table} AS (DELETE FROM ${table})`)} SELECT`,
    ...tables.filter((table) => rowsOf[table]).map(refill),
    ...guarded.map((table) => `ALTER TABLE ${table} ENABLE TRIGGER USER`),
    RESTART_SEQUENCES,
  ];
  return { schemaIds: await schemaIdsOf(client), script: statements.join(';') };
}

/** Tells whether it could, which it cannot once the schema has changed. */
export async function restoreSnapshot(client, snapshot) {
  if (snapshot.schemaIds !== (await schemaIdsOf(client))) return false;
  await client.query(snapshot.script);
  return true;
}
