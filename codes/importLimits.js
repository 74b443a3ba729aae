export const IMPORT_LIMITS = {
  files: 50,
  fileBytes: 25 * 1024 * 1024,
  pages: 50,
  codes: 200,
  passBytes: 1024 * 1024,
};

// `reason` names one of the messages in `TEXT.importing.failures`.
export class FileError extends Error {
  constructor(reason) {
    super(`The file was refused: ${reason}`);
    this.reason = reason;
  }
}
