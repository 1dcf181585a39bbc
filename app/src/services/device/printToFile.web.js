// A page can only open the print dialog, so the server builds the reports of visits worked in a browser.
export const printToFile = null;
