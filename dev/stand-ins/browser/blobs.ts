export function toBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes.slice()]);
}

export async function toBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
