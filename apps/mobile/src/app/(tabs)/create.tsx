import { Text } from 'react-native';

export default function CreateScreen() {
  return <Text role="heading">Create</Text>;
}
