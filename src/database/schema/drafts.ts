const OWNER_TABLES = ['cases', 'events', 'evidence', 'recordings', 'log_entries'];

export const DRAFT_SCHEMA = [
  `CREATE TABLE drafts (
    owner_id TEXT NOT NULL,
    form_name TEXT NOT NULL,
    form_values TEXT NOT NULL,
    PRIMARY KEY (owner_id, form_name)
  )`,
  ...OWNER_TABLES.map(
    table => `CREATE TRIGGER ${table}_delete_drafts AFTER DELETE ON ${table}
      BEGIN DELETE FROM drafts WHERE owner_id = old.id; END`,
  ),
];
