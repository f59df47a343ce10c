/** Work that runs for the current account whichever screen is open. */
export function BackgroundTasks() {
  return null;
}
