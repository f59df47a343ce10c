/** Streaming XML and HTML parsing. htmlparser2 reads no DTD, so it never expands an entity. */
import { Parser } from 'htmlparser2';

import type { ReportProgress } from '../progress';
import { ImportError } from './importError';

const CHUNK_LENGTH = 64 * 1024;
/** The parser's cost grows with the square of the depth; real files stay below 20. */
const MAX_DEPTH = 200;
const BLOCK_TAG_PATTERN = /^(br|p|div|tr|li|h\d|table)$/;
const HIDDEN_TAG_PATTERN = /^(script|style|title)$/;

export interface XmlElement {
  /** In lower case, without a namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
  line: number;
}

export interface XmlVisitor {
  /** Called for each start tag. Returning true collects the element with its descendants. */
  selectElement(name: string, depth: number): boolean;
  receiveElement(element: XmlElement): void;
}

/** Returns a function from ascending indexes of `text` to their line numbers. */
export function createLineCounter(text: string): (index: number) => number {
  let line = 1;
  let nextBreakIndex = text.indexOf('\n');
  return (index) => {
    while (nextBreakIndex !== -1 && nextBreakIndex < index) {
      line += 1;
      nextBreakIndex = text.indexOf('\n', nextBreakIndex + 1);
    }
    return line;
  };
}

/** Holds only the selected element in memory, so a large track costs none. */
export async function visitXml(
  text: string,
  visitor: XmlVisitor,
  reportProgress: ReportProgress,
): Promise<void> {
  const getLine = createLineCounter(text);
  const openElements: XmlElement[] = [];
  let depth = 0;
  const parser: Parser = new Parser(
    {
      onprocessinginstruction(_name, data) {
        if (data.includes('!ENTITY')) throw new ImportError('xml_entities');
      },
      onopentag(tagName, attributes) {
        if (depth >= MAX_DEPTH) throw new ImportError('xml_damaged');
        const name = tagName.slice(tagName.indexOf(':') + 1);
        const isSelected = visitor.selectElement(name, depth);
        depth += 1;
        if (!isSelected && openElements.length === 0) return;
        const line = getLine(parser.startIndex);
        const element = { name, attributes, text: '', children: [], line };
        openElements.at(-1)?.children.push(element);
        openElements.push(element);
      },
      ontext(content) {
        const element = openElements.at(-1);
        if (element) element.text += content;
      },
      onclosetag() {
        depth -= 1;
        const element = openElements.pop();
        if (element && openElements.length === 0) visitor.receiveElement(element);
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    parser.write(text.slice(start, start + CHUNK_LENGTH));
    await reportProgress(Math.min(1, (start + CHUNK_LENGTH) / text.length));
  }
  if (depth > 0) throw new ImportError('xml_damaged');
}

export function findDescendants(element: XmlElement, name: string): XmlElement[] {
  return element.children.flatMap((child) =>
    child.name === name ? [child] : findDescendants(child, name),
  );
}

/** The visible text of an HTML fragment, with one line for each paragraph or table row. */
export function convertHtmlToText(html: string): string {
  let text = '';
  let isHidden = false;
  const parser = new Parser({
    onopentagname(name) {
      isHidden = HIDDEN_TAG_PATTERN.test(name);
      if (BLOCK_TAG_PATTERN.test(name)) text += '\n';
      if (name === 'td' || name === 'th') text += ' ';
    },
    onclosetag(name) {
      isHidden = false;
      if (BLOCK_TAG_PATTERN.test(name)) text += '\n';
    },
    ontext(content) {
      if (!isHidden) text += content.replace(/\s+/g, ' ');
    },
  });
  parser.end(html.slice(0, CHUNK_LENGTH));
  return text
    .split('\n')
    .map((line) => line.replace(/ +/g, ' ').trim())
    .filter((line) => line !== '')
    .join('\n');
}
