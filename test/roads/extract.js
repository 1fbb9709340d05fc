/** Builds the elements of a small extract. Points are [lng, lat]. */
export function anExtract() {
  const nodes = [];
  const ways = [];
  const relations = [];

  function node([lon, lat], tags) {
    const known = nodes.find(other => other.lon === lon && other.lat === lat);
    return (
      known?.id ??
      nodes.push({ type: 'node', id: nodes.length + 1, lon, lat, tags })
    );
  }

  function way(points, tags) {
    const refs = points.map(point => node(point));
    return ways.push({ type: 'way', id: ways.length + 1, refs, tags });
  }

  /** `members` are [role, way id]. */
  function relation(members, tags) {
    relations.push({
      type: 'relation',
      id: relations.length + 1,
      members: members.map(([role, ref]) => ({ type: 'way', ref, role })),
      tags,
    });
  }

  const road = (name, ...points) =>
    way(points, { highway: 'residential', name });

  const address = (street, number, point, tags) =>
    node(point, { 'addr:street': street, 'addr:housenumber': number, ...tags });

  return {
    node,
    way,
    relation,
    road,
    address,
    elements: () => [...nodes, ...ways, ...relations],
  };
}

export async function collect(iterable) {
  const items = [];
  for await (const item of iterable) {
    items.push(item);
  }
  return items.flat();
}
