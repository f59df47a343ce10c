export function createMemoryDatabaseOpener() {
  return () => {};
}
