import { buildSearchKey } from '@tonnebook/shared/search';

export interface PickerOption {
  value: string;
  label: string;
  description?: string;
  /** Adjacent options with the same section share a heading. */
  section?: string;
  /** Extra text that search matches, such as aliases. */
  keywords?: string;
}

/** Returns the options with a word that starts with `searchText`; labels that start with it come first. */
export function searchOptions(
  options: readonly PickerOption[],
  searchText: string,
): PickerOption[] {
  const wordPrefix = ` ${buildSearchKey(searchText)}`;
  const hasMatch = (text = ''): boolean => ` ${buildSearchKey(text)}`.includes(wordPrefix);
  const prefixMatches = options.filter((option) =>
    ` ${buildSearchKey(option.label)}`.startsWith(wordPrefix),
  );
  const labelMatches = options.filter((option) => hasMatch(option.label));
  const otherMatches = options.filter(
    (option) => hasMatch(option.keywords) || hasMatch(option.description),
  );
  return [...new Set([...prefixMatches, ...labelMatches, ...otherMatches])].map((option) => ({
    ...option,
    section: undefined,
  }));
}

export function moveRecentOptionsFirst(
  options: readonly PickerOption[],
  recentValues: readonly string[],
  sectionNames: { recent: string; other: string },
): readonly PickerOption[] {
  const recentOptions = recentValues.flatMap((value) =>
    options.filter((option) => option.value === value),
  );
  if (recentOptions.length === 0) return options;
  return [
    ...recentOptions.map((option) => ({ ...option, section: sectionNames.recent })),
    ...options
      .filter((option) => !recentOptions.includes(option))
      .map((option) => ({ section: sectionNames.other, ...option })),
  ];
}
