/** The list without the value if it has it, and with the value if it does not. */
export const toggled = (list, value) =>
  list.includes(value) ? list.filter((other) => other !== value) : [...list, value];
