import { SaxesParser } from 'saxes';

export type XmlElement = {
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
  lineNumber: number;
};

/** Returns the root element. No DTD or external entity is loaded. */
export function parseXml(text: string): XmlElement {
  const parser = new SaxesParser();
  const document: XmlElement = { name: '', attributes: {}, text: '', children: [], lineNumber: 0 };
  const openElements = [document];
  const getCurrentElement = (): XmlElement => openElements.at(-1) ?? document;
  const appendText = (content: string): void => void (getCurrentElement().text += content);
  parser.on('opentagstart', ({ name }) => {
    // The event fires after the character that ends the name, which may be a line break.
    const lineNumber = parser.column === 0 ? parser.line - 1 : parser.line;
    const element = { name, attributes: {}, text: '', children: [], lineNumber };
    getCurrentElement().children.push(element);
    openElements.push(element);
  });
  parser.on('attribute', ({ name, value }) => void (getCurrentElement().attributes[name] = value));
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => void openElements.pop());
  parser.on('error', (error) => {
    throw new Error(`line ${parser.line}: invalid XML: ${error.message.replace(/^\d+:\d+: /, '')}`);
  });
  parser.write(text).close();
  return document.children[0] ?? document;
}

/** Returns the outermost elements named `name`, from `element` down. */
export function findElements(element: XmlElement, name: string): XmlElement[] {
  return element.name === name ? [element] : element.children.flatMap((child) => findElements(child, name));
}

export function findText(element: XmlElement, name: string): string {
  return findElements(element, name)[0]?.text.trim() ?? '';
}
