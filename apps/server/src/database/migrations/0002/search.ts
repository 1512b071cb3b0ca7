import { COMPANY, type Tools, USER } from './tools.ts';

const lettersBetween = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

// PostgreSQL's own letter case and word classes depend on the database's locale, and may know only ASCII.
const CAPITALS = [
  'ÆŒÞÐĦŊƏƐƆƁƊƘ',
  lettersBetween(0x391, 0x3a1) + lettersBetween(0x3a3, 0x3a9), // Greek
  `${lettersBetween(0x410, 0x42f)}ЄІЈЉЊЋЂЅЏҐӘҒҚҢӨҰҮҺҖҘҠҪҲҶ`, // Cyrillic
  lettersBetween(0x531, 0x556), // Armenian
].join('');
const UNFOLDED = `ŁłØøĐđıς${CAPITALS}`;
const FOLDED = `llooddiσ${[...CAPITALS].map((letter) => letter.toLowerCase()).join('')}`;
const ACCENTS = String.raw`[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u00ad\u200c-\u200f]`;
/** Scripts with no spaces between words. Each character counts as a word. */
const UNSPACED = String.raw`[\u0e01-\u0e4e\u3041-\u30ff\u3400-\u9fff]`;
/** Everything but letters and digits: ASCII and other punctuation, symbols and emoji. */
const SEPARATORS = String.raw`[^a-z0-9\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u060b\u0620-\u0963\u0966-\u1fff\u3041-\ud7ff]+`;

const words = `
create or replace function search_words(given text) returns text[]
language plpgsql immutable strict parallel safe as $$
begin
  if octet_length(given) <> length(given) then
    given := regexp_replace(normalize(given, nfkd), '${ACCENTS}', '', 'g');
    given := regexp_replace(replace(replace(given, 'ß', 'ss'), 'ẞ', 'ss'), '${UNSPACED}', ' \\& ', 'g');
    -- translate() is slow with so many letters, and most messages have none of them.
    if given ~ '[${UNFOLDED}]' then given := translate(given, '${UNFOLDED}', '${FOLDED}'); end if;
  end if;
  return array(
    select left(word, 40) from unnest(regexp_split_to_array(lower(given collate "C"), '${SEPARATORS}')) word
    where word <> '');
end $$;

-- Every ending of the number is a word, so that a search by prefix finds digits anywhere in it.
create or replace function contact_words(name text, username text, phone text) returns tsvector
language plpgsql immutable parallel safe set search_path from current as $$
begin
  return array_to_tsvector(search_words(coalesce(name, '') || ' ' || coalesce(username, ''))
    || array(select '#' || substr(phone, start) from generate_series(1, length(phone) - 3) start));
end $$`;

// Unlike an insert, "create table as" works on several cores.
const storedWords = `
create table message_words as
select conversation_id, seq, company_id, created_at, array_to_tsvector(search_words(text)) as words
from messages where text <> '';
alter table message_words alter company_id set not null, alter created_at set not null, alter words set not null`;

const index = `
set local maintenance_work_mem = '48MB';
alter table message_words add primary key (conversation_id, seq);
create index on message_words (company_id, created_at, conversation_id, seq);
-- Every search reads the whole list of entries that are not yet sorted in, so it is kept short.
create index on message_words using gin (words) with (gin_pending_list_limit = 256);
create index on contacts using gin (contact_words(name, username, phone)) with (gin_pending_list_limit = 256);

create or replace function index_message_words() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  if tg_op = 'INSERT' then
    insert into message_words
    select conversation_id, seq, company_id, created_at, array_to_tsvector(search_words(text))
    from new_rows where text <> '';
  else
    delete from message_words where conversation_id = new.conversation_id and seq = new.seq;
    insert into message_words
    select new.conversation_id, new.seq, new.company_id, new.created_at, array_to_tsvector(search_words(new.text))
    where new.text <> '';
  end if;
  return null;
end $$;

create trigger index_inserted after insert on messages
  referencing new table as new_rows for each statement execute function index_message_words();
create trigger index_updated after update on messages for each row
  when (old.text <> new.text or old.created_at <> new.created_at) execute function index_message_words()`;

/**
 * Up to this many matches are sorted. With more, reading the newest messages fills a page sooner. That takes
 * longer for a manager, as most are someone else's.
 */
const FEW_MATCHES = { head: 4000, manager: 30_000 };
/** A manager with no more clients than this has too few messages for reading the newest to find theirs. */
const FEW_CLIENTS = 1000;

/**
 * Row-level security keeps @@ from using its index, so these run as the owner. They give only positions, and
 * only of what the transaction's member may see. A condition under "is true" is kept off its index on purpose.
 */
const finders = `
create or replace function search_viewer(out company uuid, out only_holder uuid) returns setof record
language sql stable set search_path from current as $$
  select company_id, case role when 'manager' then user_id end from members
  where company_id = ${COMPANY} and user_id = ${USER} and status = 'active'
$$;

create or replace function find_clients(typed text, digits text[], before_at timestamptz, before_id uuid, most integer)
returns table (found_id uuid, found_seq integer, found_at timestamptz)
language plpgsql stable security definer set search_path from current set work_mem = '32MB' as $$
declare
  viewer record;
  wanted tsquery := nullif(concat_ws(' | ',
    (select '(' || string_agg(quote_literal(word) || ':*', ' & ') || ')' from unnest(search_words(typed)) word),
    (select string_agg(quote_literal('#' || run) || ':*', ' | ') from unnest(digits) run)), '')::tsquery;
begin
  select * into viewer from search_viewer();
  return query
    with named as materialized (
      select id from contacts
      where contact_words(name, username, phone) @@ wanted and company_id = viewer.company)
    select c.id, null::integer, c.last_message_at::timestamptz from named
    cross join lateral (select id, holder, last_message_at from conversations where id = named.id limit 1) c
    where (viewer.only_holder is null or c.holder = viewer.only_holder)
      and (c.last_message_at, c.id) < (before_at, before_id)
    order by c.last_message_at desc, c.id desc limit most;
end $$;

create or replace function find_messages(typed text, before_at timestamptz, before_id uuid, before_seq integer, most integer)
returns table (found_id uuid, found_seq integer, found_at timestamptz)
language plpgsql stable security definer set search_path from current set work_mem = '32MB' as $$
declare
  viewer record;
  wanted tsquery := (select string_agg(quote_literal(word), ' & ' order by place) || ':*'
    from unnest(search_words(typed)) with ordinality as given (word, place))::tsquery;
  matches message_words[];
  clients uuid[];
  few integer;
begin
  select * into viewer from search_viewer();
  if wanted is null then return; end if;
  few := case when viewer.only_holder is null then ${FEW_MATCHES.head} else ${FEW_MATCHES.manager} end;
  matches := array(
    select w from message_words w
    where words @@ wanted and (company_id = viewer.company
      and (created_at, conversation_id, seq) < (before_at, before_id, before_seq)) is true
    limit few + 1);

  if cardinality(matches) > few then
    clients := array(
      select id from conversations where company_id = viewer.company and holder = viewer.only_holder
      limit ${FEW_CLIENTS + 1});
    if viewer.only_holder is null or cardinality(clients) > ${FEW_CLIENTS} then
      return query
        select conversation_id, seq, created_at::timestamptz from message_words
        where company_id = viewer.company and (created_at, conversation_id, seq) < (before_at, before_id, before_seq)
          and (words @@ wanted) is true
          and (viewer.only_holder is null
            or viewer.only_holder = (select holder from conversations where id = conversation_id))
        order by created_at desc, conversation_id desc, seq desc limit most;
      return;
    end if;
    matches := array(
      select w from message_words w
      where conversation_id = any (clients)
        and (words @@ wanted and (created_at, conversation_id, seq) < (before_at, before_id, before_seq)) is true);
  end if;

  return query
    select conversation_id, seq, created_at::timestamptz from (
      select * from unnest(matches) order by created_at desc, conversation_id desc, seq desc offset 0) newest
    where viewer.only_holder is null
      or viewer.only_holder = (select holder from conversations where id = conversation_id)
    order by created_at desc, conversation_id desc, seq desc limit most;
end $$`;

export async function searchWords({ run }: Tools): Promise<void> {
  for (const script of [words, storedWords]) await run(script);
}

export async function search({ run, secure, roles }: Tools): Promise<void> {
  for (const script of [index, finders]) await run(script);
  await secure('message_words');
  await run(`
    revoke execute on function find_clients, find_messages, search_viewer from public;
    grant execute on function find_clients, find_messages to ${roles.head}, ${roles.manager};
    analyze message_words, contacts`);
}
