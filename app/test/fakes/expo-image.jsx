import { View } from 'react-native';

/** Keeps its props, so that a test can see what would be fetched and where it would be cached. */
export const Image = (props) => <View testID="picture" {...props} />;
