/** -1 is toward the start of a list, 1 toward its end. */
export type MoveOffset = -1 | 1;

/** Moves the item at `index` in place. Does nothing when it would leave `items`. */
export function moveItem(items: unknown[], index: number, offset: MoveOffset): void {
  if (index in items && index + offset in items) {
    items.splice(index + offset, 0, ...items.splice(index, 1));
  }
}
