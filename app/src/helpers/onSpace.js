/** A key handler for tick boxes. React Native Web lets the space bar press buttons only. */
export const onSpace = (press) => (event) => {
  if (event.key !== ' ') return;
  event.preventDefault();
  press();
};
