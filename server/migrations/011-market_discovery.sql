-- What finding stalls and products needs. The database keeps all of it up to date, so sellers' writes know none of it.
CREATE EXTENSION IF NOT EXISTS cube;

-- The words are already folded, so PostgreSQL's parser, which depends on its locale, is left out.
ALTER TABLE stalls
  ADD search tsvector GENERATED ALWAYS AS (array_to_tsvector(string_to_array(search_text, ' '))) STORED,
  ADD rating_tenths integer GENERATED ALWAYS AS ((rating_sum * 20 + rating_count) / greatest(rating_count * 2, 1)) STORED,
  -- The pin on a sphere of radius 1.
  ADD spot cube GENERATED ALWAYS AS (cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])) STORED;
ALTER TABLE products
  ADD search tsvector GENERATED ALWAYS AS (array_to_tsvector(string_to_array(search_text, ' '))) STORED;

CREATE INDEX ON stalls (country, rating_tenths DESC, rating_count DESC, id) WHERE is_listed;
CREATE INDEX ON stalls (country, category, rating_tenths DESC, rating_count DESC, id) WHERE is_listed;
CREATE INDEX ON stalls USING gist (spot) WHERE is_listed;
CREATE INDEX ON stalls USING gin (search) WITH (gin_pending_list_limit = 64);
CREATE INDEX ON products USING gin (search) WITH (gin_pending_list_limit = 64);
CREATE INDEX ON products (stall_id, promoted_until) WHERE promoted_until IS NOT NULL;

-- Two words that differ by one slip of the finger share one of these.
CREATE FUNCTION with_one_letter_dropped(word text) RETURNS text[] LANGUAGE sql IMMUTABLE STRICT
  RETURN ARRAY(SELECT overlay(word PLACING '' FROM place FOR 1) FROM generate_series(1, length(word) + 1) place);

-- The words in use in each country's market, against which typos are corrected.
CREATE TABLE market_words (
  country text NOT NULL,
  word text COLLATE "C" NOT NULL,
  slips text[] GENERATED ALWAYS AS (with_one_letter_dropped(word)) STORED,
  PRIMARY KEY (country, word)
);
CREATE INDEX ON market_words USING gin (slips) WITH (fastupdate = off);

CREATE FUNCTION learn_words(country text, words text) RETURNS void LANGUAGE sql BEGIN ATOMIC
  INSERT INTO market_words (country, word)
  SELECT DISTINCT country, ltrim(word, '~') FROM string_to_table(words, ' ') word ORDER BY 2
  ON CONFLICT DO NOTHING;
END;

CREATE FUNCTION learn_stall_words() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  PERFORM learn_words(NEW.country, NEW.search_text);
  RETURN NULL;
END $$;
CREATE TRIGGER learn_words AFTER INSERT OR UPDATE OF search_text ON stalls
  FOR EACH ROW EXECUTE FUNCTION learn_stall_words();

-- Once for a whole price list.
CREATE FUNCTION learn_added_product_words() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  PERFORM learn_words(country, string_agg(DISTINCT added.search_text, ' '))
  FROM added JOIN stalls ON stalls.id = added.stall_id GROUP BY country;
  RETURN NULL;
END $$;
CREATE TRIGGER learn_added_words AFTER INSERT ON products REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION learn_added_product_words();

CREATE FUNCTION learn_renamed_product_words() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  PERFORM learn_words(country, NEW.search_text) FROM stalls WHERE id = NEW.stall_id;
  RETURN NULL;
END $$;
CREATE TRIGGER learn_renamed_words AFTER UPDATE OF search_text ON products
  FOR EACH ROW WHEN (OLD.search_text <> NEW.search_text) EXECUTE FUNCTION learn_renamed_product_words();

CREATE TABLE stall_follows (
  stall_id uuid NOT NULL REFERENCES stalls,
  user_id uuid NOT NULL REFERENCES users,
  -- The follower knows of the products that were added until then.
  told_until timestamptz NOT NULL,
  alerted_at timestamptz,
  PRIMARY KEY (stall_id, user_id)
);
CREATE INDEX ON stall_follows (user_id);
