import { press, see } from './steps.js';

/** From Today, at North Plaza. */
export async function checkIn(page) {
  await press(page, 'North Plaza');
  await press(page, 'Check in');
  await see(page, /^Checked in at/);
}

/** From Visit run's Photos tab, through the camera, and back. */
export async function shootBeforeAndAfter(page, { afters = 1 } = {}) {
  await press(page, 'Take before photos');
  await press(page, 'Take photo');
  await see(page, '1 of 60');
  await press(page, 'After');
  for (let shot = 1; shot <= afters; shot += 1) {
    await press(page, 'Take photo');
    await see(page, `${shot + 1} of 60`);
  }
  await press(page, 'Done');
}
