-- The triggers run once a statement, so that an import does not rewrite a city for each place.
CREATE FUNCTION update_city_place_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added_ids integer[];
  removed_ids integer[];
  change record;
BEGIN
  IF TG_OP <> 'DELETE' THEN
    added_ids := ARRAY(SELECT city_id FROM new_places WHERE status = 'active');
  END IF;
  IF TG_OP <> 'INSERT' THEN
    removed_ids := ARRAY(SELECT city_id FROM old_places WHERE status = 'active');
  END IF;
  IF added_ids = removed_ids THEN RETURN NULL; END IF;

  -- Cities are locked in id order, which prevents deadlocks between two such statements.
  FOR change IN
    SELECT city_id, sum(difference) AS difference
    FROM (SELECT unnest(added_ids), 1 UNION ALL SELECT unnest(removed_ids), -1)
      AS changes (city_id, difference)
    GROUP BY city_id HAVING sum(difference) <> 0 ORDER BY city_id
  LOOP
    UPDATE cities SET place_count = place_count + change.difference WHERE id = change.city_id;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_places AFTER INSERT ON places
  REFERENCING NEW TABLE AS new_places
  FOR EACH STATEMENT EXECUTE FUNCTION update_city_place_counts();
CREATE TRIGGER count_updated_places AFTER UPDATE ON places
  REFERENCING OLD TABLE AS old_places NEW TABLE AS new_places
  FOR EACH STATEMENT EXECUTE FUNCTION update_city_place_counts();
CREATE TRIGGER count_deleted_places AFTER DELETE ON places
  REFERENCING OLD TABLE AS old_places
  FOR EACH STATEMENT EXECUTE FUNCTION update_city_place_counts();
