import { saveFile } from './saveFile';

export const showPdf = async (bytes, fileName) => saveFile(new Blob([bytes], { type: 'application/pdf' }), fileName);
