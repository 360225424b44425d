-- Discarding a rejected action also discards its file, which would otherwise still be uploaded.
CREATE TRIGGER `outbox_discardMediaFile` AFTER DELETE ON `outbox` WHEN old.`status` = 'rejected'
BEGIN
	DELETE FROM `mediaFiles` WHERE `actionId` = old.`actionId`;
END;
