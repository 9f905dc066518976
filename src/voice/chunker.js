/** Regroups byte buffers of any length into chunks of `chunkLength` bytes. */
export function createChunker(chunkLength, onChunk) {
  const buffer = new Uint8Array(chunkLength);
  let length = 0;

  /** Emits the buffered bytes, if any, even when they do not fill a chunk. */
  function flush() {
    if (length === 0) return;
    const chunk = buffer.slice(0, length);
    length = 0;
    onChunk(chunk);
  }

  function push(bytes) {
    let offset = 0;
    while (offset < bytes.length) {
      const slice = bytes.subarray(offset, offset + chunkLength - length);
      buffer.set(slice, length);
      length += slice.length;
      offset += slice.length;
      if (length === chunkLength) flush();
    }
  }

  return { push, flush };
}
