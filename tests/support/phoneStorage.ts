export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    listEntries: () => [...values],
  };
}

export function connectSqlite(sqlite) {
  const preparedByText = new Map();
  const prepareStatement = (text) => {
    if (!preparedByText.has(text)) preparedByText.set(text, sqlite.prepare(text));
    return preparedByText.get(text);
  };
  return {
    execAsync: async (statements) => void sqlite.exec(statements),
    runAsync: async (statement, parameters) => prepareStatement(statement).run(parameters),
    getAllAsync: async (statement, parameters) => prepareStatement(statement).all(parameters),
  };
}

/** Returns `methods` as one process sees them: once `signal` has ended that process, no call starts or returns. */
export function bindToProcess(methods, signal: AbortSignal) {
  const runIfAlive = (operation) => (signal.aborted ? new Promise(() => {}) : operation());
  return Object.fromEntries(
    Object.keys(methods).map((name) => [
      name,
      (...parameters) => runIfAlive(() => methods[name](...parameters).finally(() => runIfAlive(() => {}))),
    ]),
  );
}
