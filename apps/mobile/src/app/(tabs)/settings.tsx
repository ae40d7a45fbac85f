import { Text } from 'react-native';

export default function SettingsScreen() {
  return <Text role="heading">Settings</Text>;
}
