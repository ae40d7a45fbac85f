import { Text } from 'react-native';

export default function LibraryScreen() {
  return <Text role="heading">Library</Text>;
}
