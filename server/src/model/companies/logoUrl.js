/** Where a company's logo is served, or null. */
export const logoUrlOf = ({ logoKey }) => logoKey && `/${logoKey}`;
