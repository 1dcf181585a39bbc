/** A screen's file can be missing because the server has a newer build, which only a reload brings. */
export const restartScreen = () => window.location.reload();
