const sideKey = (key, number) => `${key}.unreadable.${number}`;

// Keeps each text, once, under a numbered side key. A key for each means that nothing kept is
// ever rewritten, and that no side document can outgrow what Android reads back.
export async function setAside(storage, key, texts) {
  const unkept = new Set(texts);

  for (let number = 1; unkept.size > 0; number += 1) {
    const kept = await storage.getAll(sideKey(key, number));
    if (kept !== null && !unkept.has(kept)) continue;

    // A text that seems kept is written again: iOS also reads back a write that failed.
    const [next] = unkept;
    const text = kept ?? next;
    await storage.putAll(sideKey(key, number), text);
    unkept.delete(text);
  }
}
