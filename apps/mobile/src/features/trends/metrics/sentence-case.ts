export function capitalizeSentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns `label` as it reads inside a sentence. An abbreviation such as "MS hug" keeps its capitals. */
export function toInlineLabel(label: string): string {
  return label.replace(/^[A-Z](?![A-Z])/, (letter) => letter.toLowerCase());
}
