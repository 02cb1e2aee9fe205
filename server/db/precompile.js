class Slot {
  constructor(name) {
    this.name = name;
  }
}

/**
 * A query for a hot path, turned into SQL once. `build(db, slot)` marks each value as `slot('name')`.
 * Gives `(db, values) => rows`.
 */
export function precompile(build) {
  const byDialect = new WeakMap();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!byDialect.has(adapter)) byDialect.set(adapter, build(db, (name) => new Slot(name)).compile());
    const query = byDialect.get(adapter);
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}
