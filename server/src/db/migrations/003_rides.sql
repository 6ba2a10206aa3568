CREATE EXTENSION IF NOT EXISTS cube;

-- On a sphere of radius 1, the 180th meridian and the poles are places like any other.
CREATE FUNCTION point_on_globe(lat FLOAT8, lng FLOAT8) RETURNS cube IMMUTABLE STRICT
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

-- The servers that are alive, when there are several.
CREATE TABLE servers (
  url TEXT PRIMARY KEY,
  seen_at TIMESTAMPTZ NOT NULL
);

CREATE TABLE rides (
  id UUID PRIMARY KEY,
  name TEXT NOT NULL,
  -- Without case or accents.
  search_name TEXT NOT NULL,
  -- Null while nobody has a seat. Such a ride is not listed.
  host_id UUID REFERENCES users ON DELETE SET NULL,
  -- Whose position this is, whoever hosts by now.
  created_by UUID REFERENCES users ON DELETE SET NULL,
  visible BOOLEAN NOT NULL,
  -- Rounded to about 1 km.
  lat FLOAT8,
  lng FLOAT8,
  state TEXT NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'ended')),
  created_at TIMESTAMPTZ NOT NULL,
  ended_at TIMESTAMPTZ,
  revision INTEGER NOT NULL DEFAULT 0,
  -- The server that carries the ride's voice, when there are several.
  server_url TEXT REFERENCES servers ON DELETE SET NULL,
  CHECK ((state = 'ended') = (ended_at IS NOT NULL)),
  CHECK ((lat IS NULL AND lng IS NULL) OR (lat IS NOT NULL AND lng IS NOT NULL AND visible AND state = 'open'))
);
-- Nearby walks outward from the rider, and stops at a full list.
CREATE INDEX rides_by_place ON rides USING gist (point_on_globe(lat, lng)) WHERE lat IS NOT NULL;
-- A server's own rides, and those that no server carries.
CREATE INDEX rides_by_server ON rides (server_url) WHERE server_url IS NOT NULL;
CREATE INDEX rides_without_server ON rides (id) WHERE server_url IS NULL AND state = 'open';
-- Deleting an account.
CREATE INDEX rides_by_host ON rides (host_id);
CREATE INDEX rides_by_creator ON rides (created_by);

-- A name contains a text when one of its endings starts with it, which an index finds at once in any script.
-- Trigrams would not do: they cannot serve two characters, or emoji. Only open rides have rows here.
CREATE TABLE ride_name_endings (
  ride_id UUID NOT NULL REFERENCES rides ON DELETE CASCADE,
  ending TEXT COLLATE "C" NOT NULL,
  is_whole BOOLEAN NOT NULL,
  -- A shorter text also starts an earlier ending of the same name, and would list the ride twice.
  min_length SMALLINT NOT NULL,
  created_at TIMESTAMPTZ NOT NULL
);
-- Search, in the order of its results.
CREATE INDEX ride_name_endings_in_order ON ride_name_endings (ending, is_whole DESC, created_at DESC);
-- Ending a ride.
CREATE INDEX ride_name_endings_by_ride ON ride_name_endings (ride_id);

CREATE TABLE memberships (
  ride_id UUID NOT NULL REFERENCES rides ON DELETE CASCADE,
  user_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
  role TEXT NOT NULL CHECK (role IN ('host', 'rider')),
  state TEXT NOT NULL CHECK (state IN ('riding', 'dropped', 'left', 'removed')),
  device_id UUID,
  joined_at TIMESTAMPTZ NOT NULL,
  left_at TIMESTAMPTZ,
  -- Keeps the order of riders who joined in the same millisecond.
  arrival BIGINT GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (ride_id, user_id)
);
-- One ride per account.
CREATE UNIQUE INDEX memberships_one_seat ON memberships (user_id) WHERE state = 'riding';
-- Finding the ride to return to, and deleting an account.
CREATE INDEX memberships_by_user ON memberships (user_id, state, left_at);

CREATE TABLE join_requests (
  id UUID PRIMARY KEY,
  ride_id UUID NOT NULL REFERENCES rides ON DELETE CASCADE,
  user_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
  state TEXT NOT NULL CHECK (state IN ('pending', 'approved', 'denied', 'expired', 'cancelled')),
  created_at TIMESTAMPTZ NOT NULL,
  closed_at TIMESTAMPTZ,
  arrival BIGINT GENERATED ALWAYS AS IDENTITY
);
-- One pending request per account.
CREATE UNIQUE INDEX join_requests_one_pending ON join_requests (user_id) WHERE state = 'pending';
-- Loading a ride.
CREATE INDEX join_requests_by_ride ON join_requests (ride_id);
-- Deleting an account.
CREATE INDEX join_requests_by_user ON join_requests (user_id);
