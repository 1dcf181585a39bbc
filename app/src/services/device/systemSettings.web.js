// A page cannot open the browser's settings, so screens say where to find them.
export const openSettings = null;
