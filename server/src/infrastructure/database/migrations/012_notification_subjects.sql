ALTER TABLE notifications ADD subject json;

UPDATE notifications SET subject = json_strip_nulls(json_build_object(
  'kind', CASE
    WHEN path = '/driver/violations' THEN 'ownViolation'
    WHEN path = '/driver/dvir' THEN 'ownDefect'
    WHEN path = '/driver/sensors' THEN 'ownSensor'
    WHEN path = '/driver/edit-requests' THEN 'editRequest'
    WHEN path LIKE '/driver/logs%' THEN 'ownLog'
    WHEN path = '/manager/violations' THEN 'violation'
    WHEN path = '/manager/defects' THEN 'defect'
    WHEN path LIKE '/manager/drivers/%' THEN 'driverLog'
    WHEN path LIKE '/manager/safety/%' THEN 'safetyEvent'
    ELSE 'sensor'
  END,
  'id', CASE
    WHEN path LIKE '%/violations' THEN deduplication_key
    WHEN path LIKE '/driver/logs%' THEN user_id::text
    WHEN path LIKE '/manager/drivers/%' THEN split_part(path, '/', 4)
    ELSE split_part(deduplication_key, '_', 1)
  END,
  'date', substring(path FROM 'date=(.*)')
));

ALTER TABLE notifications ALTER subject SET NOT NULL, DROP path;
