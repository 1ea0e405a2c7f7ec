/** One line of at most `maxLength` code points, with an ellipsis after a cut. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, maxLength).join('').trimEnd();
  return characters.length > maxLength ? `${excerpt}…` : excerpt;
}
