UPDATE catches SET species_text = NULL WHERE species_text = 'Unidentified fish';
--> statement-breakpoint
INSERT OR IGNORE INTO photo_uploads (photo_key)
SELECT photo_key FROM catches WHERE photo_key IS NOT uploaded_photo_key AND photo_key IS NOT NULL;
--> statement-breakpoint
UPDATE catches SET
  base_photo_key = photo_key,
  field_updated_at = json_object(
    'species', updated_at, 'photoKey', updated_at, 'lengthCm', updated_at, 'weightKg', updated_at,
    'bait', updated_at, 'position', updated_at, 'caughtAt', updated_at, 'notes', updated_at,
    'privacy', updated_at, 'disposition', updated_at
  )
WHERE sync_state = 'synced';
--> statement-breakpoint
-- Version 1 did not record which fields an unsent edit changed, so each counts as edited.
UPDATE catches SET
  base_photo_key = uploaded_photo_key,
  field_updated_at = json_object('photoKey', 0, 'disposition', 0),
  field_edited_at = json_object(
    'species', updated_at, 'photoKey', updated_at, 'lengthCm', updated_at, 'weightKg', updated_at,
    'bait', updated_at, 'position', updated_at, 'caughtAt', updated_at, 'notes', updated_at,
    'privacy', updated_at
  )
WHERE sync_state != 'synced';
--> statement-breakpoint
-- The photo is the exception: it is unchanged if it is the uploaded one.
UPDATE catches SET field_edited_at = json_remove(field_edited_at, '$.photoKey')
WHERE sync_state = 'dirty' AND photo_key IS uploaded_photo_key;
--> statement-breakpoint
UPDATE catches SET unsent_fields = (SELECT json_group_array(key) FROM json_each(field_edited_at));
--> statement-breakpoint
UPDATE waypoints SET
  field_updated_at = json_object(
    'name', updated_at, 'note', updated_at, 'position', updated_at, 'createdAt', updated_at
  )
WHERE sync_state = 'synced';
--> statement-breakpoint
UPDATE waypoints SET
  field_edited_at = json_object('name', updated_at, 'note', updated_at, 'position', updated_at),
  unsent_fields = json_array('name', 'note', 'position')
WHERE sync_state != 'synced';
--> statement-breakpoint
UPDATE tombstones SET edited_at = updated_at, updated_at = 0 WHERE sync_state != 'synced';
--> statement-breakpoint
-- The tide stations of this release differ, so these states are fetched again.
UPDATE snapshots SET stale_values = 'tide' WHERE status != 'pending' AND tide_state != 'none';
