CREATE TABLE queue_items (
  ride_id UUID NOT NULL REFERENCES rides ON DELETE CASCADE,
  -- Chosen by the rider's phone, so it is trusted to be unique only within the ride.
  id UUID NOT NULL,
  catalog_song_id TEXT NOT NULL,
  title TEXT NOT NULL,
  artist TEXT NOT NULL,
  duration_ms INTEGER NOT NULL,
  added_by UUID REFERENCES users ON DELETE SET NULL,
  position INTEGER NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('queued', 'playing', 'played')),
  PRIMARY KEY (ride_id, id)
);
-- Deleting an account.
CREATE INDEX queue_items_by_user ON queue_items (added_by);

CREATE TABLE playback_states (
  ride_id UUID PRIMARY KEY REFERENCES rides ON DELETE CASCADE,
  item_id UUID,
  playing BOOLEAN NOT NULL,
  position_ms INTEGER NOT NULL,
  updated_at_server TIMESTAMPTZ NOT NULL,
  version INTEGER NOT NULL
);
