export interface NamedBoard {
  name: string;
  maker: string | null;
}

/** Returns "Beastmaker 1000". Omits the maker where the name repeats it, as in "Crusher 3". */
export function formatBoardName({ name, maker }: NamedBoard): string {
  if (maker === null) return name;
  const getFirstWord = (text: string): string | undefined => text.toLowerCase().split(' ')[0];
  return getFirstWord(name) === getFirstWord(maker) ? name : `${maker} ${name}`;
}
