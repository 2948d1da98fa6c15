import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { read } from './project';

export function elements(file: string, tag: string): Element[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  try {
    return [...parser.parseFromString(read(file), 'text/xml').getElementsByTagName(tag)];
  } catch (cause) {
    throw new Error(`${file}: ${String(cause)}`, { cause });
  }
}

export function attribute(element: Element, name: string): string {
  return element.getAttribute(name) ?? '';
}

export function attributes(file: string, tag: string, name: string): string[] {
  return elements(file, tag).map((element) => attribute(element, name));
}
