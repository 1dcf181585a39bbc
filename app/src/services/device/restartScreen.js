/** On a phone all of the code is already there, so drawing again is enough. */
export const restartScreen = (drawAgain) => drawAgain();
