interface Pairable {
  id: string;
  pairedLineId?: string | null;
}

/** The groups of lines that `pairedLineId` joins, in whichever direction it points. A plain line is a group of one. */
export function groupPairs<Line extends Pairable>(lines: Line[]): [Line, ...Line[]][] {
  const parents = new Map(lines.map(({ id }) => [id, id]));
  function rootOf(id: string): string {
    let root = id;
    while (parents.get(root) !== root) root = parents.get(root) as string;
    return root;
  }
  for (const { id, pairedLineId } of lines)
    if (pairedLineId && parents.has(pairedLineId)) parents.set(rootOf(id), rootOf(pairedLineId));
  const groups = new Map<string, [Line, ...Line[]]>();
  for (const line of lines) {
    const group = groups.get(rootOf(line.id));
    if (group) group.push(line);
    else groups.set(rootOf(line.id), [line]);
  }
  return [...groups.values()];
}
