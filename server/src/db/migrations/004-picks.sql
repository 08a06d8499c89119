CREATE TABLE daily_picks (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL,
  candidate_id uuid NOT NULL,
  day date NOT NULL,
  score real NOT NULL,
  action text NOT NULL DEFAULT 'none' CHECK (action IN ('none', 'want', 'skip')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX daily_picks_by_user ON daily_picks (user_id, day);
