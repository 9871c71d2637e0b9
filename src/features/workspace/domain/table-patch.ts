interface Identified {
  id: string;
}

/**
 * The difference between two states of a table. An update names only the fields that differ, so applying it
 * keeps what other screens have written to the record's other fields.
 */
export interface TablePatch<Entity extends Identified> {
  insertedRecords: Entity[];
  updatedFieldsById: Record<string, Partial<Entity>>;
  deletedIds: string[];
}

export function isEqualJson(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

function getChangedFields<Entity extends Identified>(source: Entity, target: Entity): Partial<Entity> {
  const changedEntries = Object.entries(target).filter(
    ([field, value]) => !isEqualJson(source[field as keyof Entity], value),
  );
  return Object.fromEntries(changedEntries) as Partial<Entity>;
}

/** Returns the patch that turns `sourceRecords` into `targetRecords`. */
export function computeTablePatch<Entity extends Identified>(
  sourceRecords: readonly Entity[],
  targetRecords: readonly Entity[],
): TablePatch<Entity> {
  const sourcesById = new Map(sourceRecords.map((record) => [record.id, record]));
  const targetIds = new Set(targetRecords.map((record) => record.id));
  const updatedFieldsById: Record<string, Partial<Entity>> = {};
  for (const target of targetRecords) {
    const changedFields = getChangedFields(sourcesById.get(target.id) ?? target, target);
    if (Object.keys(changedFields).length > 0) updatedFieldsById[target.id] = changedFields;
  }
  return {
    insertedRecords: targetRecords.filter((record) => !sourcesById.has(record.id)),
    updatedFieldsById,
    deletedIds: [...sourcesById.keys()].filter((id) => !targetIds.has(id)),
  };
}

export function applyTablePatch<Entity extends Identified>(
  records: readonly Entity[],
  { insertedRecords, updatedFieldsById, deletedIds }: TablePatch<Entity>,
): Entity[] {
  const remainingRecords = records
    .filter((record) => !deletedIds.includes(record.id))
    .map((record) =>
      record.id in updatedFieldsById ? { ...record, ...updatedFieldsById[record.id] } : record,
    );
  return [...remainingRecords, ...insertedRecords];
}
