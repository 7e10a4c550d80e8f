export { fileSystem } from './fileSystem';
export { createPdfGenerator } from './pdfGenerator';
