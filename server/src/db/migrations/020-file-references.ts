const references = [
  ['clubs', 'logo_file_id'],
  ['contracts', 'file_id'],
  ['members', 'photo_file_id'],
  ['news_attachments', 'file_id'],
  ['news_items', 'image_file_id'],
  ['sponsors', 'image_file_id'],
] as const;

const referenceScripts = references.map(
  ([table, column]) => `
create index on ${table} (${column}) where ${column} is not null;
create trigger mark_file_referenced after insert or update of ${column} on ${table}
for each row when (new.${column} is not null) execute function mark_file_referenced('${column}');
`,
);

export const fileReferences = `
-- Distinguishes a file that has lost its last reference from an upload that awaits its first.
alter table files add column was_referenced boolean not null default true;
alter table files alter column was_referenced set default false;

-- The trigger's argument names the column that references files.
create function mark_file_referenced() returns trigger language plpgsql as $$
begin
  update files set was_referenced = true
  where id = (to_jsonb(new) ->> tg_argv[0])::uuid and not was_referenced;
  return null;
end $$;
${referenceScripts.join('')}`;
