import { XMLParser } from 'fast-xml-parser';

export interface XmlElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  ignoreDeclaration: true,
  parseTagValue: false,
  preserveOrder: true,
});

function convertNodes(nodes): XmlElement[] {
  return nodes
    .filter(node => !(TEXT_KEY in node))
    .map(({ [ATTRIBUTES_KEY]: attributes = {}, ...content }) => {
      const [[tag, childNodes]] = Object.entries(content);
      return {
        tag,
        attributes,
        children: convertNodes(childNodes),
        text: childNodes.map(child => child[TEXT_KEY] ?? '').join(''),
      };
    });
}

export function parseXml(text: string): XmlElement {
  return convertNodes(parser.parse(text))[0];
}

/** `element` and all its descendants, in document order. */
export function listElements(element: XmlElement): XmlElement[] {
  return [element, ...element.children.flatMap(listElements)];
}
