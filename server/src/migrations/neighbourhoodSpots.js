export const up = knex =>
  knex.raw(`
    create table neighbourhood_spots (
      source text not null,
      neighbourhood text collate "C" not null,
      lot text, -- such as '31-5' or '산12', where the spot is a building on a known lot
      areas text[] not null,
      lat double precision not null,
      lng double precision not null
    );
    create index on neighbourhood_spots (neighbourhood);
  `);
