import { v7 } from "uuid";

const UUID_BYTE_COUNT = 16;

/**
 * Returns a generator of version 7 UUIDs. The sequence counter keeps ids that
 * share a millisecond in ascending order.
 */
export function createIdGenerator(
  fillRandomBytes: (buffer: Uint8Array<ArrayBuffer>) => Uint8Array,
): () => string {
  const buffer = new Uint8Array(UUID_BYTE_COUNT);
  let sequence = 0;
  return () => {
    sequence += 1;
    return v7({ seq: sequence, random: fillRandomBytes(buffer) });
  };
}
