-- Up Migration

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('wrong_location', 'overlaps_my_land', 'does_not_exist', 'other')),
  text text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'dismissed', 'actioned')),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (item_id, reporter_id)
);
CREATE INDEX ON reports (reporter_id, created_at);
CREATE INDEX ON reports (item_id) WHERE status = 'open';

-- One row per item with "hidden" set. The reasons are copied, because a report
-- is deleted with its author's account.
CREATE TABLE hidden_parcels (
  item_id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  report_reasons text[] NOT NULL,
  hidden_at timestamptz NOT NULL DEFAULT now()
);

-- A conflict copy or a restored version of a hidden parcel is inserted as hidden.
CREATE FUNCTION list_inserted_hidden_parcel() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO hidden_parcels (item_id, report_reasons)
  VALUES (NEW.id, coalesce((SELECT report_reasons FROM hidden_parcels WHERE item_id = NEW.conflict_of_id), '{}'));
  RETURN NULL;
END;
$$;

CREATE TRIGGER list_inserted_hidden_parcel AFTER INSERT ON items
  FOR EACH ROW WHEN (NEW.hidden) EXECUTE FUNCTION list_inserted_hidden_parcel();

-- The audit log. It has no foreign keys, so it outlives its subjects.
CREATE TABLE moderation_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  type text NOT NULL,
  -- NULL for an automatic action.
  moderator_id uuid,
  -- An item ID, an expert ID or a SIRUTA code.
  target_id text NOT NULL,
  target_label text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Down Migration

DROP FUNCTION list_inserted_hidden_parcel CASCADE;
DROP TABLE moderation_actions, hidden_parcels, reports;
