/** Inserts `text` before the first `anchor` in a native source file, once. Throws if the template has changed. */
exports.insertBefore = function insertBefore(source, anchor, text) {
  if (source.includes(text)) return source;
  if (!source.includes(anchor)) throw new Error(`The native template has no anchor "${anchor}"`);
  return source.replace(anchor, () => text + anchor);
};
