const CHUNK_LENGTH = 0x8000;

export function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    binary += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_LENGTH));
  }
  return btoa(binary);
}

export function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}
