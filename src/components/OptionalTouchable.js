import { View } from 'react-native';
import Touchable from './Touchable.js';

/** A Touchable with `onPress`, and a plain View without. */
export default function OptionalTouchable({ onPress, ...props }) {
  return onPress ? <Touchable onPress={() => onPress()} {...props} /> : <View {...props} />;
}
