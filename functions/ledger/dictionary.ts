/** Numbers strings in the order that it first sees them. */
export class Dictionary {
  readonly words: string[] = [];
  private readonly codes = new Map<string, number>();

  readonly codeOf = (word: string): number => {
    let code = this.codes.get(word);
    if (code === undefined) this.codes.set(word, (code = this.words.push(word) - 1));
    return code;
  };
}
