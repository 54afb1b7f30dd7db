/** A download that failed on the device. `code` is a key of `errors` in offline.json. */
export class PackError extends Error {
  readonly code: 'pack_storage_full' | 'pack_corrupt';
  /** How much storage must be freed, for `pack_storage_full`. */
  readonly missingBytes: number;

  constructor(code: PackError['code'], message: string, missingBytes = 0) {
    super(message);
    this.name = 'PackError';
    this.code = code;
    this.missingBytes = missingBytes;
  }
}
