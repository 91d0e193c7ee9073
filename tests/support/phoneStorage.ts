import Sqlite from 'better-sqlite3';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function openMemoryDatabase() {
  const sqlite = new Sqlite(':memory:');
  return {
    execAsync: async (statements) => void sqlite.exec(statements),
    runAsync: async (statement, parameters) => sqlite.prepare(statement).run(parameters),
    getAllAsync: async (statement, parameters) => sqlite.prepare(statement).all(parameters),
  };
}
