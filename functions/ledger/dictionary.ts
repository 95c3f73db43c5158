/** Numbers strings in the order that it first sees them. */
export class Dictionary {
  readonly words: string[] = [];
  // An object interns its keys, so it finds text that was decoded elsewhere faster than a Map does.
  private readonly codes = Object.create(null) as Record<string, number>;

  readonly codeOf = (word: string): number => (this.codes[word] ??= this.words.push(word) - 1);
}
