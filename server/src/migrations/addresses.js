export const up = knex =>
  knex.raw(`
    create table addresses (
      source text not null,
      road text collate "C" not null,
      areas text[] not null,
      underground boolean not null,
      main integer not null,
      sub integer not null,
      lat double precision not null,
      lng double precision not null,
      surveyed boolean -- an official entrance or a drawn building, not a shop's point
    );
    create index on addresses (road);

    create table road_lines (
      source text not null,
      road text collate "C" not null,
      areas text[] not null,
      points json not null -- [[lng, lat], …]
    );
    create index on road_lines (road);
  `);
