-- Up Migration

-- The read model of everything that other users may see: one row per parcel
-- that is public and not hidden. A trigger maintains it in the transaction that
-- changes the item, and public routes read no other table.
CREATE TABLE public_parcels (
  id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  vertex_count integer NOT NULL,
  geometry geometry(Polygon, 4326) NOT NULL,
  response_json text NOT NULL
);
CREATE INDEX ON public_parcels USING gist (geometry);
-- Uncompressed, so that a viewport query does not decompress its large parcels.
ALTER TABLE public_parcels ALTER response_json SET STORAGE EXTERNAL;

-- Defines the public fields. The PublicParcel schema documents the same set.
CREATE FUNCTION serialize_public_parcel(item items) RETURNS json
LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN (
    SELECT row_to_json(parcel)
    FROM (
      SELECT item.id, item.name, item.land_use AS "landUse", item.area_m2 AS "areaM2",
        ARRAY(SELECT vertex FROM jsonb_to_recordset(item.vertices) AS vertex (lat float8, lon float8)) AS vertices
    ) AS parcel
  );
END;
$$;

CREATE FUNCTION refresh_public_parcel() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM public_parcels WHERE id = NEW.id;
  END IF;
  IF NEW.visibility = 'public' AND NOT NEW.hidden THEN
    INSERT INTO public_parcels (id, vertex_count, geometry, response_json)
    VALUES (NEW.id, NEW.vertex_count, NEW.geometry, serialize_public_parcel(NEW));
  END IF;
  RETURN NULL;
END;
$$;

CREATE TRIGGER refresh_public_parcel_after_insert
AFTER INSERT ON items
FOR EACH ROW WHEN (NEW.visibility = 'public')
EXECUTE FUNCTION refresh_public_parcel();

CREATE TRIGGER refresh_public_parcel_after_update
AFTER UPDATE OF name, land_use, area_m2, vertices, geometry, visibility, hidden ON items
FOR EACH ROW WHEN (OLD.visibility = 'public' OR NEW.visibility = 'public')
EXECUTE FUNCTION refresh_public_parcel();

-- Down Migration

DROP FUNCTION refresh_public_parcel, serialize_public_parcel CASCADE;
DROP TABLE public_parcels;
