-- Those that the operator imported. The bundled ones are read from content/utilities/.
CREATE TABLE utilities (
  id text PRIMARY KEY,
  version text NOT NULL,
  titles jsonb NOT NULL,
  descriptions jsonb NOT NULL,
  icon text,
  checksum text NOT NULL,
  file_key text NOT NULL,
  bytes integer NOT NULL
);
