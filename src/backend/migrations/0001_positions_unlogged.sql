-- The write-ahead log would otherwise hold every position ever sent: a history that we promise not to keep.
-- A database crash empties the table, and the next uploads fill it again.
ALTER TABLE "positions" SET UNLOGGED;
