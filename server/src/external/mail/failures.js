import { domainToASCII } from 'node:url';

const NOT_SENDABLE = { responseCode: 553, message: 'Mail cannot be sent to this address' };

// nodemailer may report an address with its domain in ASCII.
const plain = (address) => address.replace(/[^@]+$/, domainToASCII).toLowerCase();

// A refused login is the operator's to fix, and says nothing about the message, so it is tried again.
const isPermanent = (error) => error.responseCode >= 500 && error.code !== 'EAUTH';

/**
 * `{address, permanent, reason}` for each of the addresses that did not get a message, from nodemailer's result or
 * its error. It resolves when only some are refused. An address that it reports neither way counts as refused.
 */
export function refusalsOf(outcome, addresses) {
  const { accepted = [], rejectedErrors = [] } = outcome;
  const otherwise = outcome instanceof Error ? outcome : NOT_SENDABLE;
  return addresses
    .filter((address) => !accepted.map(plain).includes(plain(address)))
    .map((address) => {
      const error = rejectedErrors.find(({ recipient }) => plain(recipient) === plain(address)) ?? otherwise;
      return { address, permanent: isPermanent(error), reason: error.response ?? error.message };
    });
}
