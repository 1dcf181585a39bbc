// A refused login is the operator's to fix, and says nothing about the message, so it is tried again.
const isPermanent = (error) => error.responseCode >= 500 && error.code !== 'EAUTH';

export const refusalOf = (error, address = error.recipient) => ({
  address,
  permanent: isPermanent(error),
  reason: error.response ?? error.message,
});

/** What a rejected `send` means for each address that it was meant for. */
export const refusalsOf = (error, addresses) =>
  error.rejectedErrors?.map((rejection) => refusalOf(rejection)) ??
  addresses.map((address) => refusalOf(error, address));
