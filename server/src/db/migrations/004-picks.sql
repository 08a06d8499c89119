-- Batches and picks have no foreign keys: a user's row is never deleted, and checking eleven keys
-- for each member would be most of the work of the 05:00 run.
CREATE TABLE pick_batches (
  user_id uuid,
  day date,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, day)
);

CREATE TABLE daily_picks (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL,
  candidate_id uuid NOT NULL,
  day date NOT NULL,
  score real NOT NULL,
  action text NOT NULL DEFAULT 'none' CHECK (action IN ('none', 'want', 'skip')),
  expires_at timestamptz NOT NULL
) WITH (
  -- Recent picks are read from the index alone once they are vacuumed. By default that would wait
  -- for a fifth of the table to change, which takes longer every month.
  autovacuum_vacuum_insert_scale_factor = 0,
  autovacuum_vacuum_insert_threshold = 100000
);
CREATE UNIQUE INDEX daily_picks_by_user ON daily_picks (user_id, day, candidate_id);
CREATE INDEX daily_picks_by_day ON daily_picks (day, candidate_id);
CREATE INDEX daily_picks_skips ON daily_picks (candidate_id, day, user_id) WHERE action = 'skip';

-- Wants that are neither returned nor withdrawn.
CREATE TABLE likes (
  from_id uuid REFERENCES users,
  to_id uuid REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (to_id, from_id)
);
CREATE INDEX likes_by_sender ON likes (from_id);

CREATE INDEX matches_live_by_user_b ON matches (user_b) WHERE state IN ('active', 'date_set');

-- Whoever leaves and later rejoins starts with no wants, given or received.
CREATE FUNCTION forget_wants() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM likes WHERE from_id = NEW.id OR to_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER forget_wants AFTER UPDATE OF status ON users
  FOR EACH ROW WHEN (NEW.status IN ('left', 'expelled')) EXECUTE FUNCTION forget_wants();

-- When the 05:00 run next looks at each member. Making a batch takes the lock on this row.
-- The run drops those who are absent or not approved; approval or a visit puts them back.
CREATE TABLE pick_queue (
  user_id uuid PRIMARY KEY,
  due_at timestamptz NOT NULL
);
CREATE INDEX pick_queue_in_order ON pick_queue (due_at, user_id);

CREATE FUNCTION join_pick_queue() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO pick_queue VALUES (NEW.id, NEW.last_seen_at) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER join_pick_queue AFTER INSERT OR UPDATE OF status, last_seen_at ON users
  FOR EACH ROW WHEN (NEW.role = 'member' AND NEW.status = 'approved')
  EXECUTE FUNCTION join_pick_queue();

-- The last transaction to change what the ranking knows of each member. From this every process
-- keeps its pool of candidates current, whichever process or feature made the change.
CREATE TABLE pool_changes (
  user_id uuid PRIMARY KEY,
  changed_in xid8 NOT NULL
);
CREATE INDEX pool_changes_in_order ON pool_changes (changed_in);

-- Its argument names the column that holds the member's id.
CREATE FUNCTION note_pool_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO pool_changes
  VALUES ((to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[0])::uuid, pg_current_xact_id())
  ON CONFLICT (user_id) DO UPDATE SET changed_in = excluded.changed_in;
  RETURN NULL;
END $$;
CREATE TRIGGER note_pool_change
  AFTER UPDATE OF role, status, gender, seeking_gender, birth_date ON users
  FOR EACH ROW EXECUTE FUNCTION note_pool_change('id');
CREATE TRIGGER note_pool_change
  AFTER INSERT OR DELETE OR UPDATE OF area, hobbies, work_attitude ON profiles
  FOR EACH ROW EXECUTE FUNCTION note_pool_change('user_id');
