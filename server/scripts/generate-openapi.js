import { writeFile } from 'node:fs/promises';
import { DOCUMENT_PATH, generateDocument } from '../openapi/document.js';

await writeFile(DOCUMENT_PATH, generateDocument());
console.log(`Wrote ${DOCUMENT_PATH}`);
