import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

const PARAGRAPHS = [
  {
    icon: Smartphone,
    heading: 'Your lessons stay with you',
    text: 'Comics, flashcards and settings are saved on this phone. So are the notes, files and photos in Create or in an unfinished lesson. An iPhone’s backup or a transfer to a new phone can copy all of it. Android’s cloud backup leaves out pictures, files and photos.',
  },
  {
    icon: Send,
    heading: 'What is sent to make a lesson',
    text: 'Your question, file or photos pass through our server to OpenAI, as do your instructions and the lesson text needed for pictures, flashcards, explanations and corrections. OpenAI doesn’t train on them. It may keep and review them for up to 30 days to check for abuse, or longer if the law or someone’s safety requires.',
  },
  {
    icon: Server,
    heading: 'Our server keeps none of it',
    text: 'It logs how a request ended, its size and how long it took. To keep use fair, it counts requests for about a day under a scrambled code made from your network address, which it doesn’t save.',
  },
  {
    icon: EyeOff,
    heading: 'No account, no tracking',
    text: 'There is no sign-in, no advertising and no analytics. Requests carry a random code, not your name, so that OpenAI can block misuse. Deleting all lessons gives you a new code.',
  },
  {
    icon: ShieldCheck,
    heading: 'Keep personal details out',
    text: 'Leave names, addresses and photos of people out of what you send. If you’re under 18, check with a parent, guardian or teacher before you make lessons.',
  },
  {
    icon: Sparkles,
    heading: 'Made with AI',
    text: 'Lessons can contain mistakes. Check anything important against your notes.',
  },
];

export function PrivacyStatement() {
  const colors = useColors();
  return (
    <ListGroup>
      <View style={styles.paragraphs}>
        {PARAGRAPHS.map(({ icon: Icon, heading, text }) => (
          <View key={heading} style={styles.paragraph}>
            <Icon size={20} color={colors.textPrimary} />
            <View style={styles.text}>
              <Text variant="headline" role="heading">
                {heading}
              </Text>
              <Text variant="callout" color="textSecondary">
                {text}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: SPACING.xl, paddingVertical: SPACING.xl, paddingHorizontal: SPACING.lg },
  paragraph: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
