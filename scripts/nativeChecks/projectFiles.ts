import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { FONT_DIRECTORY } from '../projectPaths';

export type XmlElement = {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
};

/** The parser's ordered form: the children under the tag name, and the attributes under `:@`. */
type ParsedNode = Record<string, unknown> & { ':@'?: Record<string, string> };

const xmlParser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
});

function toElements(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, ...content }) =>
    Object.entries(content).flatMap(([name, children]) =>
      Array.isArray(children)
        ? { name, attributes, children: toElements(children) }
        : [],
    ),
  );
}

function flattenElements(elements: XmlElement[]): XmlElement[] {
  return elements.flatMap(element => [
    element,
    ...flattenElements(element.children),
  ]);
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Returns the elements at every depth, or only those named `name`. Throws on malformed XML. */
export function readXmlElements(filePath: string, name?: string): XmlElement[] {
  const xml = readText(filePath);
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    throw new Error(
      `${filePath}:${validation.err.line}: ${validation.err.msg}`,
    );
  }
  return flattenElements(toElements(xmlParser.parse(xml))).filter(
    element => name === undefined || element.name === name,
  );
}

/** Returns absolute paths, at every depth. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

export function listFontFiles(): string[] {
  return listFiles(FONT_DIRECTORY).filter(file => file.endsWith('.ttf'));
}

export function assertExists(...pathSegments: string[]): void {
  const filePath = path.join(...pathSegments);
  assert(existsSync(filePath), `${filePath} does not exist.`);
}
