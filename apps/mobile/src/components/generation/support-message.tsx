import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { MessageBlock } from '@/components/ui/message-block';
import { SPACING } from '@/constants/layout';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { useAnnouncement } from '@/hooks/use-announcement';

const HELPLINE_URL = 'https://findahelpline.com';

export function HelplineButton() {
  return (
    <Button
      label="Find a helpline"
      role="link"
      icon={ExternalLink}
      iconPosition="trailing"
      onPress={() => router.navigate(HELPLINE_URL)}
    />
  );
}

/** The reply to `learner_at_risk`. Its parent scrolls it, and pins `HelplineButton` or passes it as a child. */
export function SupportMessage({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const { message, advice } = describeErrorCode('learner_at_risk');
  useAnnouncement(`${message}. ${advice}`);

  return (
    <View style={[styles.message, style]}>
      <MessageBlock
        icon={HeartHandshake}
        title={message}
        message="It sounds like things may be hard right now. You matter, and there are people who want to help."
        style={styles.heading}
      />
      <ListGroup>
        <ListRow
          icon={MessageCircle}
          label="Talk to someone you trust"
          description="A friend, a relative, a teacher or a doctor. “I need to talk” is enough to start."
        />
        <ListRow
          icon={Phone}
          label="If you’re in danger now"
          description="Call your local emergency services."
        />
        <ListRow
          icon={Globe}
          label="Call, text or chat for free"
          description="findahelpline.com lists confidential helplines in your country."
        />
      </ListGroup>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xl },
  heading: { padding: 0 },
});
