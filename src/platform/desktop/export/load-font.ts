/** Returns the file of a bundled font. `fontName` is a value of the `fonts` tokens. */
export async function loadFont(fontName: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(`/assets/fonts/${fontName}.ttf`);
  if (!response.ok) throw new Error(`Font request failed: fontName=${fontName}, status=${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
