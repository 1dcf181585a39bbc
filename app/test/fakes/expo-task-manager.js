export const definedTasks = new Map();

export const defineTask = (name, work) => definedTasks.set(name, work);
