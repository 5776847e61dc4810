/** A system property or a fastboot variable. */
export interface Variable {
  name: string;
  value: string;
  /** Lower-cased once, so that a search only compares. */
  searchText: string;
}

export function listVariables(valuesByName: ReadonlyMap<string, string>): Variable[] {
  return Array.from(valuesByName, ([name, value]) => ({
    name,
    value,
    searchText: `${name}\n${value}`.toLowerCase(),
  }));
}

/** Keeps the variables whose name or value contains every word of `query`, in any letter case. */
export function searchVariables(variables: Variable[], query: string): Variable[] {
  const words = query.toLowerCase().match(/\S+/g) ?? [];
  return words.reduce(
    (matches, word) => matches.filter(({ searchText }) => searchText.includes(word)),
    variables,
  );
}
