// react-native-maps has no browser build. Screens give every position in words as well.
export default function SiteMap() {
  return null;
}
