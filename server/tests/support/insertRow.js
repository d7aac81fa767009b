function toColumnName(propertyName) {
  return propertyName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Inserts an object with camelCase properties and returns the stored row. */
export function insertRow(database, tableName, row) {
  const columnNames = Object.keys(row).map(toColumnName);
  const placeholders = columnNames.map((_name, index) => `$${index + 1}`);
  return database.queryRow(
    `INSERT INTO ${tableName} (${columnNames}) VALUES (${placeholders}) RETURNING *`,
    Object.values(row),
  );
}
