const FORMAT = 1;

/**
 * What a report shows, as one string. Its SHA-256 is the `evidenceHash`, by which the server tells whether a PDF
 * built on a phone still matches the visit. Without `brand`, it changes only when the evidence does.
 */
export const evidenceText = ({ evidence, brand = null }) => JSON.stringify([FORMAT, brand, evidence]);
