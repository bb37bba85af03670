import { escape, mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

import { formatTimestamp } from '../formatTimestamp';
import type { ExportedSegment, ExportedTranscript } from './exportedTranscript';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const WORD_NAMESPACE = `${SCHEMAS}/wordprocessingml/2006/main`;
const WORD_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml';

export const DOCX_MIME_TYPE = `${WORD_CONTENT_TYPE}.document`;

const CONTENT_TYPES_XML = `
<Types xmlns="${SCHEMAS}/package/2006/content-types">
  <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
  <Default Extension="xml" ContentType="application/xml"/>
  <Override PartName="/word/document.xml" ContentType="${WORD_CONTENT_TYPE}.document.main+xml"/>
  <Override PartName="/word/styles.xml" ContentType="${WORD_CONTENT_TYPE}.styles+xml"/>
</Types>`;

const STYLES_XML = `
<w:styles xmlns:w="${WORD_NAMESPACE}">
  <w:style w:type="paragraph" w:default="1" w:styleId="Normal">
    <w:name w:val="Normal"/>
    <w:pPr><w:spacing w:after="200" w:line="276" w:lineRule="auto"/></w:pPr>
    <w:rPr><w:rFonts w:ascii="Calibri" w:hAnsi="Calibri"/><w:sz w:val="22"/></w:rPr>
  </w:style>
  <w:style w:type="paragraph" w:styleId="Title">
    <w:name w:val="Title"/><w:basedOn w:val="Normal"/>
    <w:rPr><w:b/><w:sz w:val="40"/></w:rPr>
  </w:style>
  <w:style w:type="paragraph" w:styleId="Subtitle">
    <w:name w:val="Subtitle"/><w:basedOn w:val="Normal"/>
    <w:rPr><w:color w:val="595959"/></w:rPr>
  </w:style>
  <w:style w:type="paragraph" w:customStyle="1" w:styleId="Speaker">
    <w:name w:val="Speaker"/><w:basedOn w:val="Normal"/>
    <w:pPr><w:keepNext/><w:spacing w:after="0"/></w:pPr>
    <w:rPr><w:b/></w:rPr>
  </w:style>
</w:styles>`;

/** Word refuses a document with a character that XML 1.0 forbids. */
const INVALID_XML_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uFFFD]/g;
const RIGHT_TO_LEFT_START_PATTERN = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;

function formatRelationship(type: string, target: string): string {
  return `
<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
  <Relationship Id="rId1" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>
</Relationships>`;
}

function formatParagraph(styleId: string, text: string): string {
  const direction = RIGHT_TO_LEFT_START_PATTERN.test(text) ? '<w:bidi/>' : '';
  const lines = escape(text.replace(INVALID_XML_CHARACTER_PATTERN, ' '))
    .split('\n')
    .map(line => `<w:t xml:space="preserve">${line}</w:t>`);
  return `<w:p><w:pPr><w:pStyle w:val="${styleId}"/>${direction}</w:pPr><w:r>${lines.join('<w:br/>')}</w:r></w:p>`;
}

function formatSegment({ speaker, startMs, text }: ExportedSegment): string {
  const heading = `${speaker} [${formatTimestamp(startMs)}]`;
  return formatParagraph('Speaker', heading) + formatParagraph('Normal', text);
}

export function createDocx({ title, details, segments }: ExportedTranscript): Uint8Array {
  const paragraphs = [
    formatParagraph('Title', title),
    details ? formatParagraph('Subtitle', details) : '',
    ...segments.map(formatSegment),
  ];
  const parts = {
    '[Content_Types].xml': CONTENT_TYPES_XML,
    '_rels/.rels': formatRelationship('officeDocument', 'word/document.xml'),
    'word/_rels/document.xml.rels': formatRelationship('styles', 'styles.xml'),
    'word/document.xml': `<w:document xmlns:w="${WORD_NAMESPACE}"><w:body>${paragraphs.join('')}</w:body></w:document>`,
    'word/styles.xml': STYLES_XML,
  };
  return zipSync(mapValues(parts, xml => strToU8(XML_DECLARATION + xml)));
}
