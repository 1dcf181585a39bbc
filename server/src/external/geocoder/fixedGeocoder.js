import { fold } from '@proof/domain/text/fold';

const TEST_PLACES = [
  { label: '12 Elm Road', lat: 41.8781, lng: -87.6298 },
  { label: '4 Oak Lane', lat: 41.8917, lng: -87.6078 },
];

/** The stand-in for the demo and for tests. It knows the places that it is given, and no others. */
export const fixedGeocoder = (places = TEST_PLACES) => ({
  locate: async (address) => places.find(({ label }) => fold(address).startsWith(fold(label))) ?? null,
});
