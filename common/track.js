/** The unbroken stretches of a ride's track. Nothing is known of the way between two of them. */
export function stretchesOf(track) {
  const stretches = [];
  for (const point of track.filter(({ stray }) => !stray)) {
    if (point.afterGap || stretches.length === 0) stretches.push([]);
    stretches.at(-1).push(point);
  }
  return stretches;
}
