import { DAY, millis } from '@proof/domain/time/localTime';
import { refusal } from '../errors.js';

const HAND_IN_PERIOD = 7 * DAY;

/** Whether a deactivated person's phone may still hand in the work that it holds. */
export const mayHandIn = ({ role, deactivatedAt }, now) =>
  role !== 'client' && now - millis(deactivatedAt) <= HAND_IN_PERIOD;

const memberWho = (isAllowed) => (actor) => {
  if (!actor.userId) throw refusal('no_company');
  if (!actor.active) throw refusal('account_deactivated');
  if (!isAllowed(actor)) throw refusal('forbidden');
};

const anyone = () => {};
const staff = memberWho(({ role }) => role !== 'client');

/** Who may call a route at all. Which records they then reach is up to setup.js and visits.js. */
export const ACCESS_RULES = {
  public: anyone,
  signedIn: anyone,
  member: memberWho(() => true),
  staff,
  handIn(actor, now) {
    if (!actor.userId || actor.active || !mayHandIn(actor, now)) staff(actor);
  },
  office: memberWho(({ isOffice }) => isOffice),
  wholeCompany: memberWho(({ wholeCompany }) => wholeCompany),
};
