// Moving part of a list. Each move gathers `moved` into one run, and keeps its order.

export function without(ids, moved) {
  const leaving = new Set(moved);
  return ids.filter((id) => !leaving.has(id));
}

/** `index` counts the ids that are not moved. */
function movedTo(ids, moved, index) {
  const others = without(ids, moved);
  return [...others.slice(0, index), ...moved, ...others.slice(index)];
}

/**
 * The list after each move: `{ top, up, down, bottom }`, with null for one that changes nothing.
 * A step passes a whole run of neighbours with one `runOf(id)`, so a group never lands in another.
 */
export function movesOf(ids, moved, runOf = (id) => id) {
  const others = without(ids, moved);
  const start = ids.indexOf(moved[0]);
  const isInsideRun = (index) =>
    index > 0 && index < others.length && runOf(others[index - 1]) === runOf(others[index]);

  function step(direction) {
    let index = start + direction;
    while (isInsideRun(index)) index += direction;
    return Math.max(0, index);
  }

  function listWith(index) {
    const list = movedTo(ids, moved, index);
    return list.some((id, position) => id !== ids[position]) ? list : null;
  }

  return {
    top: listWith(0),
    up: listWith(step(-1)),
    down: listWith(step(1)),
    bottom: listWith(others.length),
  };
}
