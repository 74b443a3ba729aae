export class NewerDataError extends Error {
  constructor() {
    super('A newer version stored this scrapbook');
  }
}

export class DocumentFullError extends Error {
  constructor(key) {
    super(`The ${key} document would grow past what Android can read back`);
    this.key = key;
  }
}
