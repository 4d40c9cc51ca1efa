/** The parts that hold something, or undefined when none does. */
export function filled<Parts extends object>(parts: Parts): Parts | undefined {
  let kept: Parts | undefined;
  for (const key in parts) {
    if (parts[key]) (kept ??= {} as Parts)[key] = parts[key];
  }
  return kept;
}
