-- Removes letter case and Latin accents, for sorting and searching names.
CREATE FUNCTION fold_customer_name(name text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT translate(lower(regexp_replace(normalize(name, NFKD), '[\u0300-\u036f]', '', 'g')), 'ı', 'i')
$$;

ALTER TABLE customers
    ADD COLUMN email text,
    ADD COLUMN sort_name text NOT NULL GENERATED ALWAYS AS (fold_customer_name(name)) STORED;
CREATE INDEX ON customers (workspace_id, sort_name, id);
