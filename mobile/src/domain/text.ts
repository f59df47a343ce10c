/** Lower case, without accents. */
export function foldText(text: string): string {
  return (
    text
      .toLowerCase()
      // Only non-ASCII runs go through normalize(), which is a slow platform call in Hermes.
      .replace(/[^ -~]+/g, (characters) => characters.normalize('NFD'))
      .replace(/[\u0300-\u036f]/g, '')
  );
}
