// react-native-maps has no browser build, so a page always gives the position in words.
export default function SiteMap({ fallback }) {
  return fallback;
}
