import type { OsmExtract, Tags } from '../osm/extract';

/**
 * The map with `addr:street` on every house that has its street only from an `associatedStreet` or
 * `street` relation, or from the interpolation line that it ends.
 */
export function withStreetTags(extract: OsmExtract): OsmExtract {
  const streets = {
    node: new Map<number, string>(),
    way: new Map<number, string>(),
    relation: new Map<number, string>(),
  };
  const wayNames = new Map(
    extract.ways.filter(({ tags }) => tags.highway).map(({ id, tags }) => [id, tags.name]),
  );
  for (const { tags, members } of extract.relations) {
    if (tags.type !== 'associatedStreet' && tags.type !== 'street') continue;
    // The road's own name comes first, since a relation's may add the town or the postcode.
    const name =
      members
        .map(({ type, id, role }) => role === 'street' && type === 'way' && wayNames.get(id))
        .find(Boolean) || tags.name;
    if (name) for (const { type, id } of members) streets[type].set(id, name);
  }
  for (const { id, tags, nodeIds } of extract.ways) {
    const name = tags['addr:interpolation'] && (tags['addr:street'] ?? streets.way.get(id));
    if (name) for (const nodeId of nodeIds) streets.node.set(nodeId, name);
  }

  const tagged = <Item extends { id: number; tags: Tags }>(
    items: readonly Item[],
    names: Map<number, string>,
  ): Item[] =>
    items.map((item) =>
      item.tags['addr:housenumber'] && names.has(item.id)
        ? { ...item, tags: { 'addr:street': names.get(item.id), ...item.tags } }
        : item,
    );
  return {
    ...extract,
    nodes: tagged(extract.nodes, streets.node),
    ways: tagged(extract.ways, streets.way),
    relations: tagged(extract.relations, streets.relation),
  };
}
