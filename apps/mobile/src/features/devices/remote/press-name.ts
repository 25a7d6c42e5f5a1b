/** A remote calls a button `arrow_left_click`. People read "Arrow left click". */
export function pressName(press: string): string {
  const words = press.replace(/[_-]+/g, ' ').trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
