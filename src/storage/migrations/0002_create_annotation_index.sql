-- The viewer finds a score's annotations by measure range without reading their payloads.
CREATE INDEX `annotations_score_id_measures` ON `annotations` (
	`score_id`,
	`deleted`,
	json_extract(`anchor`, '$.measure'),
	json_extract(`payload`, '$.lastMeasure'),
	json_extract(`anchor`, '$.scoreVersion')
);
