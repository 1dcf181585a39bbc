/** The browser's painter draws on a canvas of its own. */
export default function StampEasel() {
  return null;
}
