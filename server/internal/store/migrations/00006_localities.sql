-- +goose Up
CREATE TABLE localities (
    id        bigint PRIMARY KEY,
    source    text NOT NULL CHECK (source IN ('towns', 'india_post')),
    name      text NOT NULL,
    district  text NOT NULL,
    state     text NOT NULL,
    -- Empty for a town.
    pincode   text NOT NULL,
    lat       double precision NOT NULL,
    lng       double precision NOT NULL,
    -- Set when lat and lng are those of another office with the same PIN code.
    estimated boolean NOT NULL
);
CREATE INDEX localities_position ON localities USING gist (point(lng, lat)) WHERE NOT estimated;

-- One row for each text that finds a locality. Keys are ASCII and compared bytewise, so a search
-- does not depend on the database's locale. state, lat and lng repeat the locality's, so that a
-- search inside a town or a state needs no join.
CREATE TABLE locality_terms (
    locality_id bigint NOT NULL REFERENCES localities ON DELETE CASCADE,
    key         text COLLATE "C" NOT NULL,
    spelling    text NOT NULL,
    weight      double precision NOT NULL,
    state       text NOT NULL,
    lat         double precision NOT NULL,
    lng         double precision NOT NULL
);
CREATE INDEX locality_terms_key ON locality_terms (key)
    INCLUDE (weight, locality_id, lat, lng, state, spelling);
CREATE INDEX locality_terms_prominent_key ON locality_terms (key)
    INCLUDE (weight, locality_id, lat, lng, state, spelling) WHERE weight >= 0.06;
CREATE INDEX locality_terms_locality ON locality_terms (locality_id);

-- +goose Down
DROP TABLE locality_terms, localities;
