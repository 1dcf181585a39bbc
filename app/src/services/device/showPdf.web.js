import { saveFile } from './saveFile';

export const showPdf = async (bytes, fileName) => saveFile(bytes, fileName, 'application/pdf');
