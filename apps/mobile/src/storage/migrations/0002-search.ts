export const searchMigration = [
  `create table search_segments (
    id integer primary key,
    segment_id text not null unique,
    transcript_id text not null,
    segment_index integer not null,
    tokens text not null
  )`,
  'create index search_segments_transcript on search_segments (transcript_id, segment_index)',
  // `tokens` is normalized already. The ascii tokenizer splits it at its spaces and nowhere else.
  `create virtual table search_index using fts5(
    tokens, content = search_segments, content_rowid = id, tokenize = ascii, columnsize = 0
  )`,
  // By default the words of a deleted row stay in the index until a later merge.
  `insert into search_index (search_index, rank) values ('secure-delete', 1)`,
  `create trigger search_segments_insert after insert on search_segments begin
    insert into search_index (rowid, tokens) values (new.id, new.tokens);
  end`,
  `create trigger search_segments_update after update on search_segments begin
    insert into search_index (search_index, rowid, tokens) values ('delete', old.id, old.tokens);
    insert into search_index (rowid, tokens) values (new.id, new.tokens);
  end`,
  `create trigger search_segments_delete after delete on search_segments begin
    insert into search_index (search_index, rowid, tokens) values ('delete', old.id, old.tokens);
  end`,
];
