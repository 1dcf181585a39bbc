import { press, see } from './app';

export async function checkIn(siteName = 'North Plaza') {
  await press(siteName);
  await press('Check in');
  await see(/^Checked in at/);
}

/** One photo for each phase named, with the camera kept open. */
export async function shoot(phases) {
  await press('Take before photos');
  for (const [index, phase] of phases.entries()) {
    await press(phase);
    await press('Take photo');
    await see(`${index + 1} of 60`);
  }
  await press('Done');
}

export async function tickAndCheckOut() {
  await press('Checklist');
  await press('Mop the lobby');
  await press('Check out');
  await see('Checked out');
}
