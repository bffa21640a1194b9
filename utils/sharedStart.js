/** How many items, or characters, all the sequences begin with. */
export function sharedStartLength([first, ...others]) {
  let length = 0;
  while (length < first.length && others.every((other) => other[length] === first[length])) {
    length += 1;
  }
  return length;
}
