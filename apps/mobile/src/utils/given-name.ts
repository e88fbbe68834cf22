const titles = /^(\S+\.|dr|dra|prof|mr|mrs|ms|miss|mx|herr|frau|sr|sra|srta|doña|ing|lic)$/i;

/** What to call someone. After a title, a lone word is a surname, so the whole name is used. */
export function givenName(name: string): string {
  const words = name.trim().split(/\s+/);
  const first = words.findIndex((word) => !titles.test(word));
  return first === 0 || (first > 0 && first < words.length - 1) ? words[first] : name;
}
