import type { DomHandler } from 'htmlparser2';

type XmlNode = DomHandler['dom'][number];

/** Entities stay encoded, so that serialising the document does not change its text. */
const xmlOptions = { xmlMode: true, decodeEntities: false };

const textNodeType = 3;
const linkNamePattern = /(^|:)link$/;

/** Returns `reference` unchanged when it is not a valid URL reference. */
function resolveReference(reference: string, baseUrl: string): string {
  return URL.canParse(reference, baseUrl) ? new URL(reference, baseUrl).href : reference;
}

/** An RSS link has its URL as text or CDATA. */
function resolveLinkText(node: XmlNode, baseUrl: string): void {
  if (node.nodeType === textNodeType && node.data.trim())
    node.data = resolveReference(node.data, baseUrl);
  if ('children' in node) for (const child of node.children) resolveLinkText(child, baseUrl);
}

function resolveLinks(node: XmlNode, parentBaseUrl: string): void {
  if (!('attribs' in node)) return;
  const { name, attribs: attributes, children } = node;
  const baseUrl = resolveReference(attributes['xml:base'] ?? parentBaseUrl, parentBaseUrl);
  if (!linkNamePattern.test(name)) {
    for (const child of children) resolveLinks(child, baseUrl);
  } else if (attributes.href === undefined) {
    resolveLinkText(node, baseUrl);
  } else {
    attributes.href = resolveReference(attributes.href, baseUrl);
  }
}

/**
 * Returns `xml` with each link resolved against its own `xml:base` and those of its ancestors
 * (RFC 4287, section 2). feedsmith resolves none, and omits those of `<link>` and `<rss>`.
 */
export async function applyXmlBase(xml: string, documentUrl: string): Promise<string> {
  if (!xml.includes('xml:base')) return xml;
  const { parseDocument } = await import('htmlparser2');
  const { render } = await import('dom-serializer');
  const document = parseDocument(xml, xmlOptions);
  for (const child of document.children) resolveLinks(child, documentUrl);
  return render(document, xmlOptions);
}
